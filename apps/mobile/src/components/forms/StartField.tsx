import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeInput } from "@/components/dateTime/DateTimeInput";
import { Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { createStyles, spacing } from "@/theme";
import { formatTimeZoneHint } from "@/utilities/format/dates";
import { getPitchTimeZone, type Pitch } from "@/utilities/forms/pitch";
import { getLatestStart } from "@/utilities/forms/startTime";
import { convertToInstant, convertToWallClock, type WallClock } from "@/utilities/forms/wallClock";

import { FieldSection } from "./FieldSection";

interface StartValues {
  pitch: Pitch | null;
  startAt: WallClock;
}

/** The date and the time as read at the pitch, with a hint when the device is in another zone. */
export function StartField() {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const now = useNow();
  const {
    field: { ref, value, onChange },
    fieldState
  } = useController<StartValues, "startAt">({ name: "startAt" });
  const timeZone = getPitchTimeZone(useWatch<StartValues, "pitch">({ name: "pitch" }));
  const today = convertToWallClock(now, timeZone).date;
  const timeZoneHint = formatTimeZoneHint({
    startAt: convertToInstant(value, timeZone).toISOString(),
    timeZone
  });
  return (
    <FieldSection title={t("start.section")} ref={ref} error={fieldState.error?.message}>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateTimeInput
            mode="date"
            label={t("start.date")}
            value={value.date}
            today={today}
            min={today}
            max={convertToWallClock(getLatestStart(now), timeZone).date}
            isInvalid={fieldState.invalid}
            onChange={(date) => onChange({ ...value, date })}
          />
        </View>
        <View style={styles.time}>
          <DateTimeInput
            mode="time"
            label={t("start.time")}
            value={value.time}
            isInvalid={fieldState.invalid}
            onChange={(time) => onChange({ ...value, time })}
          />
        </View>
      </View>
      {timeZoneHint && (
        <Text variant="secondary" color="textMuted">
          {timeZoneHint}
        </Text>
      )}
    </FieldSection>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  date: { flexGrow: 3 },
  time: { flexGrow: 2 }
}));
