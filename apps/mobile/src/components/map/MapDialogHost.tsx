import { FilterSheet } from "@/components/filters/FilterSheet";
import { SavePlaceSheet } from "@/components/places/SavePlaceSheet";
import { PlaceSearchModal } from "@/components/search/PlaceSearchModal";
import type { MapDialogs } from "@/hooks/map/useMapDialogs";
import type { MapResults } from "@/hooks/map/useMapResults";
import { focusMapOn } from "@/stores/mapStore";
import type { Coordinates } from "@/utilities/geo/coordinates";
import { countItems } from "@/utilities/map/mapItems";
import { ZOOM } from "@/utilities/map/viewport";

import { PlaceSwitcherSheet } from "./PlaceSwitcherSheet";
import { PostChooserSheet } from "./PostChooserSheet";

interface MapDialogHostProps {
  dialogs: MapDialogs;
  results: MapResults;
  center?: Coordinates;
}

export function MapDialogHost({ dialogs, results, center }: MapDialogHostProps) {
  const { search, filters, places, post, locator, placeToSave, setPlaceToSave } = dialogs;
  return (
    <>
      <PlaceSearchModal
        isVisible={search.sheetProps.isVisible}
        biasCenter={center}
        onSelect={(result) => focusMapOn(result, result.kind === "pitch" ? ZOOM.neighborhood : ZOOM.town)}
        onClose={search.close}
      />
      <FilterSheet
        sheet={filters}
        resultCount={results.status === "loading" ? null : countItems(results.visibleContent)}
        onChooseOrigin={() => filters.closeThen(places.open)}
      />
      <PlaceSwitcherSheet sheet={places} locator={locator} />
      <PostChooserSheet sheet={post} />
      <SavePlaceSheet
        isVisible={placeToSave !== null}
        place={placeToSave}
        onClose={() => setPlaceToSave(null)}
      />
    </>
  );
}
