import { router } from "expo-router";

import type { MapItem } from "@/utilities/map/mapItems";

export function openItem({ kind, pin }: MapItem): void {
  router.navigate(`/${kind}/${pin.id}`);
}
