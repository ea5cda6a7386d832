import DateTimePicker from "@react-native-community/datetimepicker";
import { useTranslation } from "react-i18next";

import { Button, Sheet, useSheet } from "@/components/ui";
import { createStyles, useTheme } from "@/theme";

import { PickerButton } from "./PickerButton";
import { createPickerProps } from "./pickerValue";
import type { DateTimeInputProps } from "./types";

/** iOS: opens the system's calendar or time wheels in a sheet. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const sheet = useSheet();
  return (
    <>
      <PickerButton {...props} onPress={sheet.open} />
      <Sheet
        {...sheet.sheetProps}
        title={props.label}
        footer={<Button label={t("actions.done")} onPress={sheet.close} />}
      >
        <DateTimePicker
          {...createPickerProps(props)}
          display={props.mode === "date" ? "inline" : "spinner"}
          themeVariant={scheme}
          accentColor={colors.accentText}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(() => ({ picker: { alignSelf: "center" } }));
