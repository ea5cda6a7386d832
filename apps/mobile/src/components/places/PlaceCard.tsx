import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Card, IconButton, IconTile, Skeleton, Text, Touchable } from "@/components/ui";
import { useNearbyGameCount } from "@/hooks/map/useNearbyGameCount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { focusMapOn } from "@/stores/mapStore";
import { selectPlace, type SavedPlace } from "@/stores/savedPlacesStore";
import { createStyles, radius, spacing } from "@/theme";
import { formatDistance } from "@/utilities/format/numbers";

function NearbyGamesBadge({ place }: { place: SavedPlace }) {
  const { t } = useTranslation("places");
  const isOnline = useIsOnline();
  const { gameCount, radiusKm, isError } = useNearbyGameCount(place);
  if (gameCount === undefined) {
    return isOnline && !isError ? (
      <Skeleton width={150} height={24} borderRadius={radius.lg} />
    ) : (
      <Badge tone="neutral" label={t("countUnavailable")} />
    );
  }
  return (
    <Badge
      tone={gameCount > 0 ? "accent" : "neutral"}
      label={t("gameCount", { count: gameCount, distance: formatDistance(radiusKm) })}
    />
  );
}

export function PlaceCard({ place, onEdit }: { place: SavedPlace; onEdit: () => void }) {
  const { t } = useTranslation("places");
  const styles = useStyles();

  function showOnMap() {
    selectPlace(place.id);
    focusMapOn(place);
    router.navigate("/");
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={showOnMap} style={styles.summary}>
        <IconTile icon="bookmark" size={52} />
        <View style={styles.texts}>
          <Text variant="cardTitle">{place.label}</Text>
          {place.address ? (
            <Text variant="secondary" color="textMuted" numberOfLines={2}>
              {place.address}
            </Text>
          ) : null}
          <View style={styles.count}>
            <NearbyGamesBadge place={place} />
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="create-outline"
        label={t("edit", { label: place.label })}
        onPress={onEdit}
      />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { flexDirection: "row", alignItems: "center", gap: 0, paddingRight: spacing.xs },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  count: { flexDirection: "row", marginTop: spacing.xs }
}));
