import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { GameDetail, Player } from "@/api/games";
import { Button, Card, Text, useSheet } from "@/components/ui";
import { useJoinGame } from "@/hooks/games/useJoinGame";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSessionUser } from "@/stores/sessionStore";
import { createStyles, spacing } from "@/theme";

import { GuestsSheet } from "./GuestsSheet";
import { PlayerSheet } from "./PlayerSheet";
import { SeatGrid } from "./SeatGrid";
import { WaitlistSummary } from "./WaitlistSummary";

export function PlayersCard({ game, hasEnded }: { game: GameDetail; hasEnded: boolean }) {
  const { t } = useTranslation("games");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const userId = useSessionUser()?.id;
  const { join } = useJoinGame(game);
  const guestsSheet = useSheet();
  const playerSheet = useSheet();
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  const { takenSeats, totalPlayers } = game;
  const viewer = game.players.find(({ id }) => id === userId);
  const canChangeGuests = viewer && !hasEnded && viewer.guestCount + game.freeSeats > 0;
  const freeSeatAction = viewer
    ? { label: t("players.seatGuest"), onPress: guestsSheet.open }
    : { label: t("players.takeSeat"), onPress: join };

  function selectPlayer(player: Player): void {
    setSelectedPlayer(player);
    playerSheet.open();
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="cardTitle">
            {t("players.title")}
          </Text>
          <View accessible role="img" aria-label={t("seats.taken", { takenSeats, totalPlayers })}>
            <Text variant="cardTitle">{`${takenSeats}/${totalPlayers}`}</Text>
          </View>
        </View>
        <SeatGrid
          game={game}
          hasEnded={hasEnded}
          onPlayerPress={selectPlayer}
          freeSeatAction={isOnline ? freeSeatAction : undefined}
        />
        {canChangeGuests && (
          <Button
            variant="secondary"
            label={t(viewer.guestCount > 0 ? "guests.change" : "guests.add")}
            icon="person-add-outline"
            isDisabled={!isOnline}
            onPress={guestsSheet.open}
          />
        )}
        {!hasEnded && game.freeSeats === 0 && <WaitlistSummary waitlistCount={game.waitlistCount} />}
      </Card>
      {viewer && <GuestsSheet game={game} guestCount={viewer.guestCount} sheet={guestsSheet} />}
      {selectedPlayer && (
        <PlayerSheet game={game} player={selectedPlayer} hasEnded={hasEnded} sheet={playerSheet} />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  card: { paddingHorizontal: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" }
}));
