import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useCalendars } from "expo-localization";

import { PickerButton } from "./PickerButton";
import { createPickerProps } from "./pickerValue";
import type { DateTimeInputProps } from "./types";

/** Opens the system's date or time dialog. */
export function DateTimeInput(props: DateTimeInputProps) {
  const [calendar] = useCalendars();
  const is24Hour = calendar.uses24hourClock ?? undefined;
  return (
    <PickerButton
      {...props}
      onPress={() => DateTimePickerAndroid.open({ ...createPickerProps(props), is24Hour })}
    />
  );
}
