import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldSection } from "@/components/forms/FieldSection";
import { Card, Stepper, SwitchRow } from "@/components/ui";
import { formatShortDay } from "@/utilities/format/dates";
import { getLastWeeklyStart, MAX_WEEK_COUNT, type GameFormValues } from "@/utilities/forms/gameForm";
import { getPitchTimeZone } from "@/utilities/forms/pitch";
import { convertToInstant } from "@/utilities/forms/wallClock";

const SUGGESTED_WEEK_COUNT = 4;

export function RepeatField() {
  const { t } = useTranslation("forms");
  const {
    field: { ref, value: weekCount, onChange },
    fieldState
  } = useController<GameFormValues, "weekCount">({ name: "weekCount" });
  const [pitch, firstStart] = useWatch<GameFormValues, ["pitch", "startAt"]>({ name: ["pitch", "startAt"] });
  const timeZone = getPitchTimeZone(pitch);
  const lastStartAt = convertToInstant(getLastWeeklyStart(firstStart, weekCount), timeZone).toISOString();
  return (
    <FieldSection ref={ref} error={fieldState.error?.message}>
      <Card>
        <SwitchRow
          label={t("game.repeat")}
          description={t("game.repeatHint")}
          value={weekCount > 1}
          onChange={(isRepeated) => onChange(isRepeated ? SUGGESTED_WEEK_COUNT : 1)}
        />
        {weekCount > 1 && (
          <Stepper
            label={t("game.weeks")}
            description={t("game.lastGame", { date: formatShortDay({ startAt: lastStartAt, timeZone }) })}
            value={weekCount}
            min={2}
            max={MAX_WEEK_COUNT}
            onChange={onChange}
          />
        )}
      </Card>
    </FieldSection>
  );
}
