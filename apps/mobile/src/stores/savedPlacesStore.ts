import { randomUUID } from "expo-crypto";
import * as v from "valibot";

import { createDeviceStore, createListSchema } from "./createDeviceStore";

export const MAX_PLACE_LABEL_LENGTH = 30;

const savedPlaceSchema = v.object({
  id: v.string(),
  label: v.string(),
  address: v.string(),
  lat: v.number(),
  lng: v.number()
});

export type SavedPlace = v.InferOutput<typeof savedPlaceSchema>;

export const useSavedPlacesStore = createDeviceStore({
  name: "savedPlaces",
  version: 1,
  schema: v.object({
    places: createListSchema(savedPlaceSchema),
    /** Null selects the device's position. */
    selectedPlaceId: v.fallback(v.nullable(v.string()), null)
  })
});

export function useSelectedPlace(): SavedPlace | undefined {
  return useSavedPlacesStore(({ places, selectedPlaceId }) =>
    places.find(({ id }) => id === selectedPlaceId)
  );
}

export function selectPlace(selectedPlaceId: string | null): void {
  useSavedPlacesStore.setState({ selectedPlaceId });
}

/** Adds a place and selects it. */
export function addPlace(fields: Omit<SavedPlace, "id">): SavedPlace {
  const place = { ...fields, id: randomUUID() };
  useSavedPlacesStore.setState(({ places }) => ({ places: [...places, place], selectedPlaceId: place.id }));
  return place;
}

export function updatePlace(updatedPlace: SavedPlace): void {
  useSavedPlacesStore.setState(({ places }) => ({
    places: places.map((place) => (place.id === updatedPlace.id ? updatedPlace : place))
  }));
}

/** Returns the function that undoes the deletion. */
export function deletePlace(deletedPlace: SavedPlace): () => void {
  const { places, selectedPlaceId } = useSavedPlacesStore.getState();
  const index = places.findIndex(({ id }) => id === deletedPlace.id);
  useSavedPlacesStore.setState({
    places: places.filter(({ id }) => id !== deletedPlace.id),
    selectedPlaceId: selectedPlaceId === deletedPlace.id ? null : selectedPlaceId
  });
  return () =>
    useSavedPlacesStore.setState((state) => ({
      places: [...state.places.slice(0, index), deletedPlace, ...state.places.slice(index)],
      selectedPlaceId: state.selectedPlaceId ?? selectedPlaceId
    }));
}
