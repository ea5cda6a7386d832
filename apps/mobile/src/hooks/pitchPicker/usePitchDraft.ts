import { useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";

import { createPitchAreaQuery } from "@/api/pitches";
import type { PlaceResult } from "@/api/placeSearch";
import { useApi } from "@/providers/ServicesProvider";
import type { MapHandle } from "@/services/map/types";
import { useMapStore } from "@/stores/mapStore";
import type { Pitch } from "@/utilities/forms/pitch";
import {
  choosePlace,
  createPitchDraft,
  getPin,
  getPlaceCamera,
  resolvePitch,
  type PitchDraft
} from "@/utilities/forms/pitchDraft";
import type { MapCamera } from "@/utilities/map/viewport";

/** Holds the picker's draft, keeps the map on it, and completes it with the facts of the pin's cell. */
export function usePitchDraft(initialPitch: Pitch | null) {
  const mapRef = useRef<MapHandle>(null);
  const [draft, setDraft] = useState(() => createPitchDraft(initialPitch, useMapStore.getState().lastCamera));
  const areaQuery = useQuery(createPitchAreaQuery(useApi(), getPin(draft)));

  function updateDraft(changes: Partial<PitchDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  // The draft does not wait for the map to settle, so the picker works when the map cannot be displayed.
  function moveCamera(camera: MapCamera): void {
    updateDraft({ camera });
    mapRef.current?.moveCamera(camera);
  }

  function selectPlace(result: PlaceResult): void {
    setDraft((current) => choosePlace(current, result));
    mapRef.current?.moveCamera(getPlaceCamera(result));
  }

  return {
    mapRef,
    draft,
    pitch: resolvePitch(draft, areaQuery.data),
    areaQuery,
    updateDraft,
    moveCamera,
    selectPlace
  };
}

export type PitchDraftController = ReturnType<typeof usePitchDraft>;
