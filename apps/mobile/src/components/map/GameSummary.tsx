import { useTranslation } from "react-i18next";

import type { GamePin } from "@/api/games";
import { JoinButton } from "@/components/games/JoinButton";
import { SeatDots } from "@/components/games/SeatDots";
import { SeatsBadge } from "@/components/games/SeatsBadge";
import { Text } from "@/components/ui";
import { useGameDetail } from "@/hooks/games/useGameDetail";
import { useItemDistance } from "@/hooks/map/useItemDistance";
import { createStyles } from "@/theme";
import { formatDayAndTime } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";
import { formatPlayerNames } from "@/utilities/map/mapLabels";

import { type SummaryActions, SummaryLayout } from "./SummaryLayout";

export function GameSummary({ pin, ...actions }: SummaryActions & { pin: GamePin }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const detail = useGameDetail(pin.id).data;
  const game = detail ?? pin;
  const distance = useItemDistance(game);
  const takenSeats = game.totalPlayers - game.freeSeats;
  const displayNames = detail?.players.map(({ displayName }) => displayName) ?? [];

  return (
    <SummaryLayout
      {...actions}
      title={game.pitchName}
      subtitle={joinFacts(formatDayAndTime(game), t(`format.${game.format}`), distance)}
      primaryAction={<JoinButton game={game} isCompact />}
    >
      <SeatDots totalPlayers={game.totalPlayers} freeSeats={game.freeSeats} />
      <Text variant="secondary" color="textMuted" numberOfLines={2} maxScale={1.5} style={styles.players}>
        {formatPlayerNames(displayNames, takenSeats) ?? `${takenSeats}/${game.totalPlayers}`}
      </Text>
      <SeatsBadge freeSeats={game.freeSeats} />
    </SummaryLayout>
  );
}

const useStyles = createStyles(() => ({ players: { flex: 1, minWidth: 100 } }));
