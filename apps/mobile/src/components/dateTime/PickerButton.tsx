import { Keyboard } from "react-native";

import { Text, Touchable } from "@/components/ui";

import { InputFrame } from "./InputFrame";
import { formatInputValue } from "./pickerValue";
import type { DateTimeInputProps } from "./types";

export function PickerButton({ onPress, ...props }: DateTimeInputProps & { onPress: () => void }) {
  const text = formatInputValue(props);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={props.label} aria-valuetext={text} onPress={openPicker}>
      <InputFrame mode={props.mode} isInvalid={props.isInvalid}>
        <Text variant="cardTitle">{text}</Text>
      </InputFrame>
    </Touchable>
  );
}
