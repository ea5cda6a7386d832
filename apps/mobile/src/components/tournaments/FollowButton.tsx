import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { tournamentKeys } from "@/api/queryKeys";
import { followTournament, type TournamentDetail, type TournamentPin } from "@/api/tournaments";
import { StatusPanel } from "@/components/details/StatusPanel";
import { statusStyles } from "@/components/details/statusStyles";
import { Button } from "@/components/ui";
import { useDetailMutation } from "@/hooks/details/useDetailMutation";
import { useRequestReminderPermission } from "@/hooks/reminders/useRequestReminderPermission";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { useApi } from "@/providers/ServicesProvider";
import { playFeedback } from "@/services/audio/playFeedback";
import { requireSignIn } from "@/services/session/requireSignIn";
import { getEndedStatus } from "@/utilities/details/getEndedStatus";

interface FollowButtonProps {
  /** The pin serves until the detail, which knows the viewer's role, has loaded. */
  tournament: TournamentPin & Partial<TournamentDetail>;
  style?: StyleProp<ViewStyle>;
}

/** A visitor signs in first. Becomes a status once the viewer follows the tournament. */
export function FollowButton({ tournament, style }: FollowButtonProps) {
  const { t } = useTranslation("tournaments");
  const api = useApi();
  const isOnline = useIsOnline();
  const requestReminderPermission = useRequestReminderPermission();
  const status = getEndedStatus(tournament, useNow()) ?? tournament.role;
  const { mutate, isPending } = useDetailMutation({
    queryKey: tournamentKeys.detail(tournament.id),
    sendRequest: () => followTournament(api, tournament.id),
    onSuccess() {
      playFeedback("follow");
      requestReminderPermission();
    }
  });

  if (status) return <StatusPanel {...statusStyles[status]} label={t(`state.${status}`)} style={style} />;
  return (
    <Button
      label={t("follow.action")}
      icon="star-outline"
      onPress={() => requireSignIn(mutate)}
      isLoading={isPending}
      isDisabled={!isOnline}
      style={style}
    />
  );
}
