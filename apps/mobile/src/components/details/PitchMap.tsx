import type { PropsWithChildren } from "react";

import { MapCanvas } from "@/components/map/MapCanvas";
import type { DetailItem } from "@/utilities/details/detailItem";
import { ZOOM } from "@/utilities/map/viewport";

interface PitchMapProps extends PropsWithChildren {
  item: DetailItem;
  /** Must change whenever the pin in `children` does. */
  contentKey: string;
}

/** The interactive map beside the detail panel of a wide screen. */
export function PitchMap({ item: { id, lat, lng, location }, contentKey, children }: PitchMapProps) {
  const coordinates = { lat, lng };
  return (
    <MapCanvas
      key={`${lat},${lng}`}
      initialCamera={{ center: coordinates, zoom: ZOOM.neighborhood }}
      markers={[{ id, coordinates, label: location, content: children, contentKey, zIndex: 1 }]}
    />
  );
}
