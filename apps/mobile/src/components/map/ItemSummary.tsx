import type { MapItem } from "@/utilities/map/mapItems";

import { GameSummary } from "./GameSummary";
import { openItem } from "./openItem";
import { TournamentSummary } from "./TournamentSummary";

export function ItemSummary({ item, onClose }: { item: MapItem; onClose: () => void }) {
  const actions = { onOpen: () => openItem(item), onClose };
  return item.kind === "game" ? (
    <GameSummary key={item.pin.id} pin={item.pin} {...actions} />
  ) : (
    <TournamentSummary key={item.pin.id} pin={item.pin} {...actions} />
  );
}
