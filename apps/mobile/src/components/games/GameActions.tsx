import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { leaveGame, type GameDetail } from "@/api/games";
import { gameKeys } from "@/api/queryKeys";
import { useActionRowStyles } from "@/components/details/useActionRowStyles";
import { Button, ConfirmSheet, useSheet } from "@/components/ui";
import { useDetailMutation } from "@/hooks/details/useDetailMutation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useApi } from "@/providers/ServicesProvider";

import { JoinButton } from "./JoinButton";

/** Join, or the viewer's status beside Leave. Leaving asks first, since the seat may be gone at once. */
export function GameActions({ game }: { game: GameDetail }) {
  const { t } = useTranslation("games");
  const styles = useActionRowStyles();
  const api = useApi();
  const isOnline = useIsOnline();
  const leaveSheet = useSheet();
  const leaveTarget = game.role === "waiting" ? "waitlist" : "seat";
  const { mutate, isPending } = useDetailMutation({
    queryKey: gameKeys.detail(game.id),
    sendRequest: () => leaveGame(api, game.id)
  });

  return (
    <View style={styles.row}>
      <JoinButton game={game} isCompact={game.role !== null} style={styles.action} />
      {game.role && (
        <Button
          variant="secondary"
          label={t("leave.action")}
          icon="exit-outline"
          isDisabled={!isOnline}
          onPress={leaveSheet.open}
          style={styles.action}
        />
      )}
      <ConfirmSheet
        {...leaveSheet.sheetProps}
        title={t(`leave.${leaveTarget}.title`)}
        message={t(`leave.${leaveTarget}.message`)}
        confirm={{
          label: t(`leave.${leaveTarget}.confirm`),
          onPress: () => mutate(undefined, { onSettled: leaveSheet.close }),
          isLoading: isPending
        }}
        dismissLabel={t("leave.dismiss")}
      />
    </View>
  );
}
