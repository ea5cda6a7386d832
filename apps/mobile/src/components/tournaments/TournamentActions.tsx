import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { tournamentKeys } from "@/api/queryKeys";
import { unfollowTournament, type TournamentDetail } from "@/api/tournaments";
import { useActionRowStyles } from "@/components/details/useActionRowStyles";
import { Button } from "@/components/ui";
import { useDetailMutation } from "@/hooks/details/useDetailMutation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useApi } from "@/providers/ServicesProvider";

import { FollowButton } from "./FollowButton";

/** Follow, or the viewer's status beside Unfollow. */
export function TournamentActions({ tournament }: { tournament: TournamentDetail }) {
  const { t } = useTranslation("tournaments");
  const styles = useActionRowStyles();
  const api = useApi();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useDetailMutation({
    queryKey: tournamentKeys.detail(tournament.id),
    sendRequest: () => unfollowTournament(api, tournament.id)
  });
  return (
    <View style={styles.row}>
      <FollowButton tournament={tournament} style={styles.action} />
      {tournament.role === "following" && (
        <Button
          variant="secondary"
          label={t("follow.undo")}
          onPress={mutate}
          isLoading={isPending}
          isDisabled={!isOnline}
          style={styles.action}
        />
      )}
    </View>
  );
}
