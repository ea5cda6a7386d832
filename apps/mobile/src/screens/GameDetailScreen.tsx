import { useTranslation } from "react-i18next";

import type { GameDetail } from "@/api/games";
import { DetailFacts } from "@/components/details/DetailFacts";
import { DetailFooter } from "@/components/details/DetailFooter";
import { DetailHeading } from "@/components/details/DetailHeading";
import { DetailLayout } from "@/components/details/DetailLayout";
import { DetailQueryState } from "@/components/details/DetailQueryState";
import { EndedNotice } from "@/components/details/EndedNotice";
import { ItemOptionsSheet } from "@/components/details/ItemOptionsSheet";
import { PitchMap } from "@/components/details/PitchMap";
import { EndedGamePin } from "@/components/games/EndedGamePin";
import { GameActions } from "@/components/games/GameActions";
import { PlayersCard } from "@/components/games/PlayersCard";
import { SeatsBadge } from "@/components/games/SeatsBadge";
import { GamePin } from "@/components/map/GamePin";
import { MiniMap } from "@/components/map/MiniMap";
import { Badge, Section, Text, useSheet } from "@/components/ui";
import { useGameDetail } from "@/hooks/games/useGameDetail";
import { useNow } from "@/hooks/useNow";
import { convertGame } from "@/utilities/details/detailItem";
import { getEndedStatus } from "@/utilities/details/getEndedStatus";

function GameContent({ game }: { game: GameDetail }) {
  const { t } = useTranslation(["games", "common"]);
  const optionsSheet = useSheet();
  const item = convertGame(game);
  const endedStatus = getEndedStatus(game, useNow());
  const hasEnded = endedStatus !== null;
  const pin = hasEnded ? <EndedGamePin /> : <GamePin freeSeats={game.freeSeats} isSelected />;
  return (
    <>
      <DetailLayout
        title={item.name}
        hero={{
          type: "map",
          render: (height) => (
            <MiniMap center={game} height={height}>
              {pin}
            </MiniMap>
          )
        }}
        sideMap={
          <PitchMap item={item} contentKey={endedStatus ?? String(game.freeSeats)}>
            {pin}
          </PitchMap>
        }
        footer={
          <DetailFooter item={item} hasEnded={hasEnded}>
            <GameActions game={game} />
          </DetailFooter>
        }
        onOpenOptions={optionsSheet.open}
      >
        <DetailHeading title={item.name}>
          {!hasEnded && <SeatsBadge freeSeats={game.freeSeats} />}
          <Badge label={t(`common:format.${game.format}`)} tone="neutral" />
          {item.isOwn && <Badge label={t("state.organizing")} tone="strong" />}
        </DetailHeading>
        {endedStatus && <EndedNotice item={item} status={endedStatus} />}
        <DetailFacts item={item} address={game.address || item.location} />
        <PlayersCard game={game} hasEnded={hasEnded} />
        {game.notes ? (
          <Section title={t("notes")}>
            <Text selectable>{game.notes}</Text>
          </Section>
        ) : null}
      </DetailLayout>
      <ItemOptionsSheet
        item={item}
        sheet={optionsSheet}
        hasEnded={hasEnded}
        organizer={game.players.find(({ id }) => id === game.organizerId)}
      />
    </>
  );
}

export function GameDetailScreen({ gameId }: { gameId: string }) {
  const query = useGameDetail(gameId);
  return (
    <DetailQueryState kind="game" query={query}>
      {(game) => <GameContent key={game.id} game={game} />}
    </DetailQueryState>
  );
}
