import type { PlaceResult } from "@/api/placeSearch";

/** The line under a result's name: its address, region and country, each said once. */
export function describeLocation({ name, address, region, country }: PlaceResult): string {
  const nameParts = name.split(", ");
  const parts = [...address.split(", "), region, country].filter((part) => part && !nameParts.includes(part));
  return [...new Set(parts)].join(", ");
}
