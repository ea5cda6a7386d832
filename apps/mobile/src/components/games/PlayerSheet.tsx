import { useTranslation } from "react-i18next";

import { removePlayer, type GameDetail, type Player } from "@/api/games";
import { gameKeys } from "@/api/queryKeys";
import { OptionsSheet } from "@/components/moderation/OptionsSheet";
import { ConfirmSheet, ListRow, useSheet, type SheetController } from "@/components/ui";
import { useDetailMutation } from "@/hooks/details/useDetailMutation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useApi } from "@/providers/ServicesProvider";
import { goBack } from "@/utilities/navigation/goBack";

interface PlayerSheetProps {
  game: GameDetail;
  player: Player;
  hasEnded: boolean;
  sheet: SheetController;
}

/** What the viewer can do about another player: report, block and, as the organizer, remove. */
export function PlayerSheet({ game, player, hasEnded, sheet }: PlayerSheetProps) {
  const { t } = useTranslation("games");
  const api = useApi();
  const isOnline = useIsOnline();
  const removeSheet = useSheet();
  const name = player.displayName;
  const { mutate, isPending } = useDetailMutation({
    queryKey: gameKeys.detail(game.id),
    sendRequest: () => removePlayer(api, game.id, player.id)
  });
  return (
    <>
      <OptionsSheet
        sheet={sheet}
        title={name}
        reportTarget={{ targetType: "user", targetId: player.id }}
        blockableUser={player}
        onBlocked={player.id === game.organizerId ? goBack : undefined}
      >
        {game.role === "organizing" && !hasEnded && (
          <ListRow
            icon="person-remove-outline"
            title={t("remove.action")}
            isDisabled={!isOnline}
            onPress={() => sheet.closeThen(removeSheet.open)}
          />
        )}
      </OptionsSheet>
      <ConfirmSheet
        {...removeSheet.sheetProps}
        title={t("remove.title", { name })}
        message={t("remove.message", { name })}
        confirm={{
          label: t("remove.confirm"),
          onPress: () => mutate(undefined, { onSettled: removeSheet.close }),
          isLoading: isPending
        }}
        dismissLabel={t("remove.dismiss")}
      />
    </>
  );
}
