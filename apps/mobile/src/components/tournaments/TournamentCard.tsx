import type { TournamentPin } from "@/api/tournaments";
import { ItemCard, type ItemCardProps } from "@/components/details/ItemCard";
import { Text } from "@/components/ui";
import { formatEntryFee } from "@/utilities/format/numbers";

import { ApprovedBadge } from "./ApprovedBadge";
import { PosterThumbnail } from "./PosterThumbnail";

/** Without a `badge`, shows whether the tournament is approved. */
export function TournamentCard({
  tournament,
  badge,
  ...cardProps
}: ItemCardProps & { tournament: TournamentPin }) {
  return (
    <ItemCard
      {...cardProps}
      title={tournament.name}
      badge={badge ?? (tournament.approved && <ApprovedBadge />)}
      leading={<PosterThumbnail thumbnailUrl={tournament.thumbnailUrl} />}
    >
      <Text variant="secondary" color="textMuted">
        {formatEntryFee(tournament)}
      </Text>
    </ItemCard>
  );
}
