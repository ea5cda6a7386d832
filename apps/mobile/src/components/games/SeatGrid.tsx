import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { GameDetail, Player } from "@/api/games";
import { Avatar, Icon, Text } from "@/components/ui";
import { useSessionUser } from "@/stores/sessionStore";
import { createStyles, radius, spacing } from "@/theme";
import { listSeats, type Seat } from "@/utilities/games/listSeats";

import { SeatTile } from "./SeatTile";

const PICTURE_SIZE = 52;

interface SeatGridProps {
  game: GameDetail;
  hasEnded: boolean;
  onPlayerPress: (player: Player) => void;
  /** Absent when the viewer cannot fill a free seat. */
  freeSeatAction?: { label: string; onPress: () => void };
}

export function SeatGrid({ game, hasEnded, onPlayerPress, freeSeatAction }: SeatGridProps) {
  const { t } = useTranslation("games");
  const styles = useStyles();
  const userId = useSessionUser()?.id;
  const seats = listSeats({ players: game.players, freeSeats: hasEnded ? 0 : game.freeSeats });
  const [initialPlayers] = useState(game.players);
  // A tile that mounts after the first render is a seat that was just taken.
  const isNew = game.players !== initialPlayers;

  function renderSeat(seat: Seat) {
    if (seat.type === "free") {
      return (
        <SeatTile key={seat.key} name={t("players.free")} isMuted {...freeSeatAction}>
          <View style={[styles.picture, styles.free]}>
            {seat.seatCount === 1 ? (
              <Icon name="add" color="textMuted" />
            ) : (
              <Text variant="cardTitle" color="textMuted" maxScale={1}>{`+${seat.seatCount}`}</Text>
            )}
          </View>
        </SeatTile>
      );
    }
    const { key, player } = seat;
    const name = player.displayName;
    if (seat.type === "guest") {
      return (
        <SeatTile
          key={key}
          name={t("players.guest")}
          caption={t("players.guestOf", { name: name.split(" ")[0] })}
          isNew={isNew}
        >
          <View style={[styles.picture, styles.guest]}>
            <Icon name="person" color="accentText" />
          </View>
        </SeatTile>
      );
    }
    const isViewer = player.id === userId;
    const caption = player.id === game.organizerId ? t("players.organizer") : isViewer && t("players.you");
    return (
      <SeatTile
        key={key}
        name={name}
        caption={caption}
        isNew={isNew}
        onPress={isViewer ? undefined : () => onPlayerPress(player)}
      >
        <Avatar name={name} size={PICTURE_SIZE} />
      </SeatTile>
    );
  }

  if (seats.length === 0) return <Text color="textMuted">{t("players.none")}</Text>;
  return <View style={styles.grid}>{seats.map(renderSeat)}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md, marginHorizontal: -spacing.sm },
  picture: {
    alignItems: "center",
    justifyContent: "center",
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radius.pill
  },
  free: { borderWidth: 1.5, borderStyle: "dashed", borderColor: colors.textMuted },
  guest: { backgroundColor: colors.accentSoft }
}));
