import { memo } from "react";
import { useTranslation } from "react-i18next";

import { GameCard } from "@/components/games/GameCard";
import { TournamentCard } from "@/components/tournaments/TournamentCard";
import { useItemDistance } from "@/hooks/map/useItemDistance";
import { formatShortDay, formatTime } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";
import type { MapItem } from "@/utilities/map/mapItems";

import { openItem } from "./openItem";

export const ResultCard = memo(function ResultCard({ item }: { item: MapItem }) {
  const { t } = useTranslation();
  const { kind, pin } = item;
  const distance = useItemDistance(pin);
  const format = t(`format.${pin.format}`);

  if (kind === "game") {
    const subtitle = joinFacts(formatShortDay(pin), format, distance);
    return <GameCard game={pin} subtitle={subtitle} onPress={() => openItem(item)} />;
  }
  const subtitle = joinFacts(`${formatShortDay(pin)}, ${formatTime(pin)}`, format, distance);
  return <TournamentCard tournament={pin} subtitle={subtitle} onPress={() => openItem(item)} />;
});
