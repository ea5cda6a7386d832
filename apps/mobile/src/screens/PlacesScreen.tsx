import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PlaceResult } from "@/api/placeSearch";
import { PlaceCard } from "@/components/places/PlaceCard";
import type { PlaceDraft } from "@/components/places/PlaceForm";
import { SavePlaceSheet } from "@/components/places/SavePlaceSheet";
import { PlaceSearchModal } from "@/components/search/PlaceSearchModal";
import { Button, EmptyState, OfflineBanner, Screen, Text } from "@/components/ui";
import { useMapStore } from "@/stores/mapStore";
import { useSavedPlacesStore } from "@/stores/savedPlacesStore";
import { createStyles, spacing } from "@/theme";

export function PlacesScreen() {
  const { t } = useTranslation("places");
  const styles = useStyles();
  const places = useSavedPlacesStore((state) => state.places);
  const mapCenter = useMapStore((state) => state.lastCamera?.center);
  const [isSearching, setIsSearching] = useState(false);
  const [draft, setDraft] = useState<PlaceDraft | null>(null);
  const addAction = { label: t("add"), icon: "add", onPress: () => setIsSearching(true) } as const;

  function startDraft({ kind, name, address, lat, lng }: PlaceResult) {
    setDraft({ label: kind === "address" ? "" : name, address, lat, lng });
  }

  return (
    <Screen title={t("title")}>
      <OfflineBanner />
      {places.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          action={addAction}
        />
      ) : (
        <View style={styles.list}>
          {places.map((place) => (
            <PlaceCard key={place.id} place={place} onEdit={() => setDraft(place)} />
          ))}
          <Button {...addAction} style={styles.addButton} />
        </View>
      )}
      <Text variant="secondary" color="textMuted" isCentered>
        {`${t("addHint")}\n${t("privacy")}`}
      </Text>
      <PlaceSearchModal
        isVisible={isSearching}
        biasCenter={mapCenter}
        onSelect={startDraft}
        onClose={() => setIsSearching(false)}
      />
      <SavePlaceSheet isVisible={draft !== null} place={draft} onClose={() => setDraft(null)} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ list: { gap: spacing.sm }, addButton: { marginTop: spacing.sm } }));
