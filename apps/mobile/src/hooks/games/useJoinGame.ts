import { useIsMutating } from "@tanstack/react-query";

import { joinGame, joinWaitlist, type GamePin } from "@/api/games";
import { gameKeys } from "@/api/queryKeys";
import { useDetailMutation } from "@/hooks/details/useDetailMutation";
import { useRequestReminderPermission } from "@/hooks/reminders/useRequestReminderPermission";
import { useApi } from "@/providers/ServicesProvider";
import { playFeedback } from "@/services/audio/playFeedback";
import { requireSignIn } from "@/services/session/requireSignIn";

/** `join` takes a seat, or joins the waitlist of a full game. A visitor signs in first. */
export function useJoinGame(game: GamePin): { join: () => void; isJoining: boolean } {
  const api = useApi();
  const requestReminderPermission = useRequestReminderPermission();
  // Shared by every caller, so that the Join button also spins after a tap on a free seat.
  const mutationKey = ["join", game.id];
  const isJoining = useIsMutating({ mutationKey }) > 0;
  const { mutate } = useDetailMutation({
    mutationKey,
    queryKey: gameKeys.detail(game.id),
    sendRequest: (wasFull: boolean) => (wasFull ? joinWaitlist : joinGame)(api, game.id),
    onSuccess() {
      playFeedback("join");
      requestReminderPermission();
    }
  });
  // The request is chosen at the press: a game that fills during sign-in refuses the join.
  return { join: () => requireSignIn(() => mutate(game.freeSeats === 0)), isJoining };
}
