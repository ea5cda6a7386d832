import { useTranslation } from "react-i18next";

import type { TournamentPin } from "@/api/tournaments";
import { ApprovedBadge } from "@/components/tournaments/ApprovedBadge";
import { FollowButton } from "@/components/tournaments/FollowButton";
import { PosterThumbnail } from "@/components/tournaments/PosterThumbnail";
import { Badge } from "@/components/ui";
import { useItemDistance } from "@/hooks/map/useItemDistance";
import { useTournamentDetail } from "@/hooks/tournaments/useTournamentDetail";
import { formatShortDay, formatTime } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";
import { formatEntryFee } from "@/utilities/format/numbers";

import { type SummaryActions, SummaryLayout } from "./SummaryLayout";

export function TournamentSummary({ pin, ...actions }: SummaryActions & { pin: TournamentPin }) {
  const { t } = useTranslation();
  const tournament = useTournamentDetail(pin.id).data ?? pin;
  const distance = useItemDistance(tournament);

  return (
    <SummaryLayout
      {...actions}
      leading={<PosterThumbnail thumbnailUrl={tournament.thumbnailUrl} />}
      title={tournament.name}
      subtitle={joinFacts(`${formatShortDay(tournament)}, ${formatTime(tournament)}`, distance)}
      primaryAction={<FollowButton tournament={tournament} />}
    >
      <Badge
        tone="neutral"
        label={joinFacts(t(`format.${tournament.format}`), t(`category.${tournament.category}`))}
      />
      <Badge tone="tournament" label={formatEntryFee(tournament)} />
      {tournament.approved && <ApprovedBadge />}
    </SummaryLayout>
  );
}
