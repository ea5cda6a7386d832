import { useState } from "react";
import { useTranslation } from "react-i18next";

import { setGuestCount, type GameDetail } from "@/api/games";
import { gameKeys } from "@/api/queryKeys";
import { RequestError } from "@/components/details/RequestError";
import { Button, Card, Sheet, Stepper, Text, type SheetController } from "@/components/ui";
import { useDetailMutation } from "@/hooks/details/useDetailMutation";
import { useApi } from "@/providers/ServicesProvider";

interface GuestsSheetProps {
  game: GameDetail;
  /** The viewer's guests on the server. */
  guestCount: number;
  sheet: SheetController;
}

export function GuestsSheet({ game, guestCount, sheet }: GuestsSheetProps) {
  const { t } = useTranslation(["games", "common"]);
  const api = useApi();
  const [chosenCount, setChosenCount] = useState<number | null>(null);
  const maxCount = guestCount + game.freeSeats;
  // Someone without guests opens the sheet to bring one. Other players can take seats while it is open.
  const draftCount = Math.min(chosenCount ?? Math.max(guestCount, 1), maxCount);
  const remainingSeats = maxCount - draftCount;
  const { mutate, isPending, error, reset } = useDetailMutation({
    queryKey: gameKeys.detail(game.id),
    sendRequest: () => setGuestCount(api, game.id, draftCount),
    onSuccess: sheet.close,
    hasOwnErrorDisplay: true
  });

  function resetDraft(): void {
    setChosenCount(null);
    reset();
  }

  return (
    <Sheet {...sheet.sheetProps} onClosed={resetDraft} title={t("guests.add")}>
      <Text color="textMuted">{t("guests.message")}</Text>
      <Card>
        <Stepper
          label={t("guests.label")}
          description={
            remainingSeats > 0 ? t("guests.seatsLeft", { count: remainingSeats }) : t("guests.noSeatLeft")
          }
          value={draftCount}
          min={0}
          max={maxCount}
          onChange={setChosenCount}
        />
      </Card>
      <RequestError error={error} />
      <Button label={t("common:actions.save")} onPress={mutate} isLoading={isPending} />
    </Sheet>
  );
}
