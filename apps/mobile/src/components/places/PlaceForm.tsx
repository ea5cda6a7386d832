import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createNearbyTownsQuery } from "@/api/placeSearch";
import { Button, Chip, TextField } from "@/components/ui";
import { useApi } from "@/providers/ServicesProvider";
import { showToast } from "@/services/toast";
import {
  addPlace,
  deletePlace,
  MAX_PLACE_LABEL_LENGTH,
  updatePlace,
  type SavedPlace
} from "@/stores/savedPlacesStore";
import { createStyles, spacing } from "@/theme";
import type { Coordinates } from "@/utilities/geo/coordinates";
import { findNearest } from "@/utilities/geo/findNearest";

const SUGGESTIONS = ["home", "club", "campsite", "work"] as const;
const MAX_ADDRESS_LENGTH = 200;

/** A saved place to edit, or a new point with what is known of it. */
export type PlaceDraft = SavedPlace | (Coordinates & { label?: string; address?: string });

export function PlaceForm({ place, onDone }: { place: PlaceDraft; onDone: () => void }) {
  const { t } = useTranslation(["places", "common"]);
  const styles = useStyles();
  const [label, setLabel] = useState(place.label?.slice(0, MAX_PLACE_LABEL_LENGTH) ?? "");
  const [typedAddress, setTypedAddress] = useState(place.address);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const towns = useQuery({
    ...createNearbyTownsQuery(useApi(), place),
    enabled: place.address === undefined
  });
  const nearestTown = findNearest(place, towns.data ?? []);
  const address = typedAddress ?? (nearestTown ? t("form.near", { town: nearestTown.name }) : "");

  function savePlace() {
    setIsSubmitted(true);
    const fields = { label: label.trim(), address: address.trim(), lat: place.lat, lng: place.lng };
    if (!fields.label) return;
    if ("id" in place) updatePlace({ ...fields, id: place.id });
    else addPlace(fields);
    showToast(t("saved", { label: fields.label }));
    onDone();
  }

  function deleteWithUndo(savedPlace: SavedPlace) {
    const undoDeletion = deletePlace(savedPlace);
    showToast(t("deleted", { label: savedPlace.label }), {
      label: t("common:actions.undo"),
      onPress: undoDeletion
    });
    onDone();
  }

  return (
    <>
      <TextField
        label={t("form.label")}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={savePlace}
        maxLength={MAX_PLACE_LABEL_LENGTH}
        error={isSubmitted && !label.trim() ? t("form.labelRequired") : undefined}
      />
      <View style={styles.suggestions}>
        {SUGGESTIONS.map((key) => (
          <Chip key={key} label={t(`suggestions.${key}`)} onPress={() => setLabel(t(`suggestions.${key}`))} />
        ))}
      </View>
      <TextField
        label={t("form.address")}
        hint={t("privacy")}
        value={address}
        onChangeText={setTypedAddress}
        maxLength={MAX_ADDRESS_LENGTH}
      />
      <Button label={t("common:actions.save")} onPress={savePlace} />
      {"id" in place && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t("form.delete")}
          onPress={() => deleteWithUndo(place)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  suggestions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm }
}));
