import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui";
import { useDistanceOrigin } from "@/hooks/map/useDistanceOrigin";
import { useNow } from "@/hooks/useNow";
import { createStyles, spacing } from "@/theme";
import type { DetailItem } from "@/utilities/details/detailItem";
import { formatCountdown, formatDayAndTime, formatTimeZoneHint } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";
import { formatDistance } from "@/utilities/format/numbers";
import { calculateDistanceKm } from "@/utilities/geo/coordinates";

interface DetailFactsProps extends PropsWithChildren {
  item: DetailItem;
  address: string;
}

/** When and where, followed by the rows in `children`. */
export function DetailFacts({ item, address, children }: DetailFactsProps) {
  const { t } = useTranslation("games");
  const styles = useStyles();
  const now = useNow();
  const origin = useDistanceOrigin();
  const distance =
    origin &&
    t("detail.distanceFrom", {
      distance: formatDistance(calculateDistanceKm(origin.coordinates, item)),
      origin: origin.label
    });
  return (
    <View style={styles.rows}>
      <ListRow
        icon={item.kind === "game" ? "time-outline" : "calendar-outline"}
        title={formatDayAndTime(item, now)}
        subtitle={joinFacts(
          item.status !== "cancelled" && formatCountdown(item, now),
          formatTimeZoneHint(item)
        )}
      />
      <ListRow icon="location-outline" title={address} subtitle={distance} />
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({ rows: { gap: spacing.sm } }));
