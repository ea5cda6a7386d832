import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { GamePin } from "@/api/games";
import { ItemCard, type ItemCardProps } from "@/components/details/ItemCard";
import { Text } from "@/components/ui";
import { createStyles, radius, spacing } from "@/theme";
import { formatTime } from "@/utilities/format/dates";

import { SeatDots } from "./SeatDots";
import { SeatsBadge } from "./SeatsBadge";

/** Without a `badge`, shows the free seats. */
export function GameCard({ game, badge, ...cardProps }: ItemCardProps & { game: GamePin }) {
  const { t } = useTranslation("games");
  const styles = useStyles();
  const { totalPlayers, freeSeats } = game;
  const takenSeats = totalPlayers - freeSeats;
  const isMuted = cardProps.isCancelled;
  // A 12-hour time takes two lines: "6:00" above "PM".
  const time = formatTime(game).replace(/\s(?=\D+$)/, "\n");
  return (
    <ItemCard
      {...cardProps}
      title={game.pitchName}
      badge={badge ?? <SeatsBadge freeSeats={freeSeats} />}
      leading={
        <View style={[styles.timeTile, isMuted && styles.mutedTile]}>
          <Text variant="bodyStrong" color={isMuted ? "textMuted" : "accentText"} maxScale={1.3} isCentered>
            {time}
          </Text>
        </View>
      }
    >
      <View role="img" aria-label={t("seats.taken", { takenSeats, totalPlayers })} style={styles.seats}>
        <SeatDots totalPlayers={totalPlayers} freeSeats={freeSeats} />
        <Text variant="secondary" color="textMuted">{`${takenSeats}/${totalPlayers}`}</Text>
      </View>
    </ItemCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeTile: {
    justifyContent: "center",
    minWidth: 58,
    minHeight: 58,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft
  },
  mutedTile: { backgroundColor: colors.surfaceSecondary },
  seats: { flexDirection: "row", alignItems: "center", gap: spacing.sm }
}));
