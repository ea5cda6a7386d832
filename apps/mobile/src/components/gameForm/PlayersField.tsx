import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldSection } from "@/components/forms/FieldSection";
import { Card, Stepper } from "@/components/ui";
import { createStyles } from "@/theme";
import { MAX_TOTAL_PLAYERS, MIN_TOTAL_PLAYERS, type GameFormValues } from "@/utilities/forms/gameForm";

interface PlayersFieldProps {
  /** Seats that are taken whatever the form says: the organizer's, or those of everyone who has joined. */
  takenSeats: number;
  hasGuestStepper: boolean;
}

export function PlayersField({ takenSeats, hasGuestStepper }: PlayersFieldProps) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const {
    field: { ref, value: totalPlayers, onChange },
    fieldState
  } = useController<GameFormValues, "totalPlayers">({ name: "totalPlayers" });
  const { field: guests } = useController<GameFormValues, "guestCount">({ name: "guestCount" });
  const occupiedSeats = takenSeats + guests.value;
  const description =
    occupiedSeats === 1
      ? t("game.playersAlone", { count: totalPlayers - 1 })
      : t("game.freeSeats", { count: totalPlayers - occupiedSeats });
  return (
    <FieldSection ref={ref} error={fieldState.error?.message}>
      <Card>
        <Stepper
          label={t("game.players")}
          description={description}
          value={totalPlayers}
          min={Math.max(MIN_TOTAL_PLAYERS, occupiedSeats)}
          max={MAX_TOTAL_PLAYERS}
          onChange={onChange}
        />
        {hasGuestStepper && (
          <>
            <View style={styles.divider} />
            <Stepper
              label={t("game.guests")}
              description={t("game.guestsHint")}
              value={guests.value}
              min={0}
              max={totalPlayers - takenSeats}
              onChange={guests.onChange}
            />
          </>
        )}
      </Card>
    </FieldSection>
  );
}

const useStyles = createStyles(({ colors }) => ({ divider: { height: 1, backgroundColor: colors.border } }));
