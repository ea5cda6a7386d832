import { ListRow, type IconName } from "@/components/ui";
import type { PlaceResult } from "@/api/placeSearch";
import { getResultKey } from "@/stores/recentSearchesStore";
import { describeLocation } from "@/utilities/search/describeLocation";

const iconsByKind: Record<PlaceResult["kind"], IconName> = {
  town: "business-outline",
  pitch: "ellipse-outline",
  campsite: "bonfire-outline",
  address: "location-outline"
};

interface PlaceResultListProps {
  results: PlaceResult[];
  onSelect: (result: PlaceResult) => void;
}

export function PlaceResultList({ results, onSelect }: PlaceResultListProps) {
  return results.map((result) => (
    <ListRow
      key={getResultKey(result)}
      icon={iconsByKind[result.kind]}
      title={result.name}
      subtitle={describeLocation(result)}
      onPress={() => onSelect(result)}
    />
  ));
}
