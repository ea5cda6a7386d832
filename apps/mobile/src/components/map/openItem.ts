import { router } from "expo-router";

import { getItemPath } from "@/utilities/details/detailItem";
import type { MapItem } from "@/utilities/map/mapItems";

export function openItem({ kind, pin }: MapItem): void {
  router.navigate(getItemPath({ kind, id: pin.id }));
}
