import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import type { GameDetail, GamePin } from "@/api/games";
import { StatusPanel } from "@/components/details/StatusPanel";
import { statusStyles } from "@/components/details/statusStyles";
import { Button } from "@/components/ui";
import { useJoinGame } from "@/hooks/games/useJoinGame";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { getEndedStatus } from "@/utilities/details/getEndedStatus";

interface JoinButtonProps {
  /** The pin serves until the detail, which knows the viewer's role, has loaded. */
  game: GamePin & Partial<GameDetail>;
  /** Uses the short labels. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Becomes a status once the viewer is in the game, so that a second tap never undoes the first. */
export function JoinButton({ game, isCompact, style }: JoinButtonProps) {
  const { t } = useTranslation("games");
  const isOnline = useIsOnline();
  const { join, isJoining } = useJoinGame(game);
  // Shortly before the start, a freed seat is not assigned: those who wait must take it themselves.
  const canTakeFreedSeat = game.role === "waiting" && game.freeSeats > 0;
  const status = getEndedStatus(game, useNow()) ?? (canTakeFreedSeat ? null : game.role);

  if (status) {
    const label = t(`state.${status}`, { position: game.waitlistPosition });
    return <StatusPanel {...statusStyles[status]} label={label} style={style} />;
  }
  const target = game.freeSeats === 0 ? "waitlist" : "seat";
  return (
    <Button
      label={t(`join.${target}.${isCompact ? "short" : "long"}`)}
      onPress={join}
      isLoading={isJoining}
      isDisabled={!isOnline}
      style={style}
    />
  );
}
