import type { Coordinates } from "@/utilities/geo/coordinates";

export const MAX_PITCH_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;

export interface Pitch extends Coordinates {
  pitchName: string;
  address: string;
  timeZone: string;
  /** Null when unknown. The server then derives the country and the currency from the coordinates. */
  countryCode: string | null;
  currency: string | null;
}

type PitchFields = Pick<Pitch, "pitchName" | "address" | "lat" | "lng">;

/** The attributes of a pitch that requests and details share. */
export function getPitchFields({ pitchName, address, lat, lng }: PitchFields): PitchFields {
  return { pitchName, address, lat, lng };
}

export function getItemPitch(item: PitchFields & { timeZone: string; currency?: string }): Pitch {
  return {
    ...getPitchFields(item),
    timeZone: item.timeZone,
    countryCode: null,
    currency: item.currency ?? null
  };
}

/** Until a pitch is chosen, times are read in the device's zone. */
export function getPitchTimeZone(pitch: Pitch | null): string {
  return pitch?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
