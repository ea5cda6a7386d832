import { useTranslation } from "react-i18next";

import type { TournamentDetail } from "@/api/tournaments";
import { DetailFacts } from "@/components/details/DetailFacts";
import { DetailFooter } from "@/components/details/DetailFooter";
import { DetailHeading } from "@/components/details/DetailHeading";
import { DetailLayout, type Hero } from "@/components/details/DetailLayout";
import { DetailQueryState } from "@/components/details/DetailQueryState";
import { EndedNotice } from "@/components/details/EndedNotice";
import { ItemOptionsSheet } from "@/components/details/ItemOptionsSheet";
import { PitchMap } from "@/components/details/PitchMap";
import { MiniMap } from "@/components/map/MiniMap";
import { TournamentPin } from "@/components/map/TournamentPin";
import { ApprovedBadge } from "@/components/tournaments/ApprovedBadge";
import { PhoneRow } from "@/components/tournaments/PhoneRow";
import { PosterHero } from "@/components/tournaments/PosterHero";
import { TournamentActions } from "@/components/tournaments/TournamentActions";
import { TournamentTiles } from "@/components/tournaments/TournamentTiles";
import { Badge, ListRow, Notice, Section, Text, useSheet } from "@/components/ui";
import { useTournamentDetail } from "@/hooks/tournaments/useTournamentDetail";
import { useNow } from "@/hooks/useNow";
import { convertTournament } from "@/utilities/details/detailItem";
import { getEndedStatus } from "@/utilities/details/getEndedStatus";

const trophyPin = <TournamentPin thumbnailUrl={null} isSelected />;

function createHero({ name, posterUrl, thumbnailUrl, lat, lng }: TournamentDetail): Hero {
  if (posterUrl && thumbnailUrl) {
    return {
      type: "poster",
      render: (height) => (
        <PosterHero name={name} posterUrl={posterUrl} thumbnailUrl={thumbnailUrl} height={height} />
      )
    };
  }
  return {
    type: "map",
    render: (height) => (
      <MiniMap center={{ lat, lng }} height={height}>
        {trophyPin}
      </MiniMap>
    )
  };
}

function TournamentContent({ tournament }: { tournament: TournamentDetail }) {
  const { t } = useTranslation("tournaments");
  const optionsSheet = useSheet();
  const item = convertTournament(tournament);
  const endedStatus = getEndedStatus(tournament, useNow());
  const hasEnded = endedStatus !== null;
  const { clubName, description, followerCount, organizerPhone } = tournament;
  return (
    <>
      <DetailLayout
        title={item.name}
        hero={createHero(tournament)}
        sideMap={
          <PitchMap item={item} contentKey="trophy">
            {trophyPin}
          </PitchMap>
        }
        footer={
          <DetailFooter item={item} hasEnded={hasEnded}>
            <TournamentActions tournament={tournament} />
          </DetailFooter>
        }
        onOpenOptions={optionsSheet.open}
      >
        <DetailHeading title={item.name} subtitle={clubName && t("hostedBy", { clubName })}>
          <Badge label={t("kind")} icon="trophy" tone="tournament" />
          {tournament.approved && <ApprovedBadge />}
          {item.isOwn && <Badge label={t("state.organizing")} tone="strong" />}
        </DetailHeading>
        {endedStatus && <EndedNotice item={item} status={endedStatus} />}
        {!hasEnded && tournament.role === "following" && (
          <Notice
            icon="calendar-outline"
            title={t("follow.noticeTitle")}
            message={t("follow.noticeMessage")}
          />
        )}
        <TournamentTiles tournament={tournament} />
        <DetailFacts item={item} address={item.location}>
          {organizerPhone ? <PhoneRow e164Number={organizerPhone} /> : null}
          {tournament.licenceRequired && <ListRow icon="id-card-outline" title={t("licenceRequired")} />}
          {followerCount > 0 && (
            <ListRow icon="star-outline" title={t("followers", { count: followerCount })} />
          )}
        </DetailFacts>
        {description ? (
          <Section title={t("about")}>
            <Text selectable>{description}</Text>
          </Section>
        ) : null}
      </DetailLayout>
      <ItemOptionsSheet item={item} sheet={optionsSheet} hasEnded={hasEnded} />
    </>
  );
}

export function TournamentDetailScreen({ tournamentId }: { tournamentId: string }) {
  const query = useTournamentDetail(tournamentId);
  return (
    <DetailQueryState kind="tournament" query={query}>
      {(tournament) => <TournamentContent key={tournament.id} tournament={tournament} />}
    </DetailQueryState>
  );
}
