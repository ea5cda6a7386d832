import type { Schemas } from "@/api/client";
import type { PlaceResult } from "@/api/placeSearch";
import { calculateDistanceKm, type Coordinates } from "@/utilities/geo/coordinates";
import { findNearest } from "@/utilities/geo/findNearest";
import { wrapLongitude } from "@/utilities/map/mercator";
import { WORLD_CAMERA, ZOOM, type MapCamera } from "@/utilities/map/viewport";

import { MAX_PITCH_NAME_LENGTH, type Pitch } from "./pitch";

/** A map settles a few metres off its target. That must not count as moving the pitch. */
const SNAP_DISTANCE_KM = 0.005;
/** The pin can be adjusted this far and still be at the chosen place. */
const SAME_PLACE_DISTANCE_KM = 0.5;

type ChosenPlace = Pick<Pitch, "pitchName" | "address" | "lat" | "lng" | "timeZone">;

/** The state of the pitch picker. The pin is the camera's center. */
export interface PitchDraft {
  camera: MapCamera;
  /** Supplies the name and the address while the pin stays near it. */
  place: ChosenPlace | null;
  /** Text from the user, which moving the map never replaces. */
  typedName: string | null;
  typedAddress: string | null;
}

export function createPitchDraft(pitch: Pitch | null, lastCamera: MapCamera | null): PitchDraft {
  if (pitch) {
    const camera = { center: { lat: pitch.lat, lng: pitch.lng }, zoom: ZOOM.street };
    return { camera, place: pitch, typedName: null, typedAddress: null };
  }
  const { center, zoom } = lastCamera ?? WORLD_CAMERA;
  const camera = { center, zoom: zoom < ZOOM.region ? zoom : Math.max(zoom, ZOOM.district) };
  return { camera, place: null, typedName: null, typedAddress: null };
}

export function getPlaceCamera({ kind, lat, lng }: PlaceResult): MapCamera {
  return { center: { lat, lng }, zoom: kind === "town" || kind === "address" ? ZOOM.district : ZOOM.street };
}

/** A pitch or a campsite brings its name and address. A town only moves the map, and keeps a typed street. */
export function choosePlace(draft: PitchDraft, result: PlaceResult): PitchDraft {
  const { kind, name, address, lat, lng, timeZone } = result;
  const camera = getPlaceCamera(result);
  const place = { pitchName: "", address, lat, lng, timeZone };
  if (kind === "town") return { ...draft, camera, place };
  if (kind === "address") return { ...draft, camera, place, typedAddress: address };
  const pitchName = name.slice(0, MAX_PITCH_NAME_LENGTH);
  return { camera, place: { ...place, pitchName }, typedName: null, typedAddress: null };
}

export function getPin({ camera: { center }, place }: PitchDraft): Coordinates {
  const isSnapped = place !== null && calculateDistanceKm(center, place) < SNAP_DISTANCE_KM;
  return isSnapped ? { lat: place.lat, lng: place.lng } : { lat: center.lat, lng: wrapLongitude(center.lng) };
}

/** The pitch that the draft describes. Away from a chosen place, `timeZone` needs `area`, the cell of the pin. */
export function resolvePitch(draft: PitchDraft, area: Schemas["ReverseGeocodeResponse"] | undefined) {
  const pin = getPin(draft);
  const place =
    draft.place && calculateDistanceKm(pin, draft.place) < SAME_PLACE_DISTANCE_KM ? draft.place : null;
  const town = findNearest(pin, area?.towns ?? []);
  const region = town ?? area;
  return {
    ...pin,
    pitchName: draft.typedName ?? place?.pitchName ?? "",
    address: draft.typedAddress ?? place?.address ?? town?.address ?? "",
    timeZone: place?.timeZone ?? region?.timeZone,
    countryCode: region?.countryCode ?? null,
    currency: region?.currency ?? null
  };
}
