import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { Badge, ListRow, Notice, Sheet, type SheetController } from "@/components/ui";
import type { DeviceLocator } from "@/hooks/map/useLocateDevice";
import { useDevicePositionStore } from "@/stores/devicePositionStore";
import { focusMapOn } from "@/stores/mapStore";
import {
  type SavedPlace,
  selectPlace,
  useSavedPlacesStore,
  useSelectedPlace
} from "@/stores/savedPlacesStore";

interface PlaceSwitcherSheetProps {
  sheet: SheetController;
  locator: DeviceLocator;
}

/** Chooses where the map looks and distances are measured from. It also opens when locating fails. */
export function PlaceSwitcherSheet({ sheet, locator }: PlaceSwitcherSheetProps) {
  const { t } = useTranslation("map");
  const places = useSavedPlacesStore((state) => state.places);
  const selectedPlace = useSelectedPlace();
  const hasPosition = useDevicePositionStore((state) => state.position !== null);
  const selectedBadge = <Badge icon="checkmark" label={t("places.selected")} />;
  const settingsAction = { label: t("places.openSettings"), onPress: () => void Linking.openSettings() };

  function choosePlace(place: SavedPlace): void {
    selectPlace(place.id);
    focusMapOn(place);
    sheet.close();
  }

  return (
    <Sheet {...sheet.sheetProps} title={t("places.title")}>
      {locator.hasFailed && (
        <Notice
          icon="navigate-outline"
          title={t("places.deniedTitle")}
          message={t("places.deniedMessage")}
          action={Platform.OS === "web" ? undefined : settingsAction}
        />
      )}
      <ListRow
        icon="navigate"
        title={t("places.myPosition")}
        subtitle={t("places.myPositionDescription")}
        trailing={hasPosition && !selectedPlace && selectedBadge}
        onPress={() => sheet.closeThen(locator.locate)}
      />
      {places.map((place) => (
        <ListRow
          key={place.id}
          icon="bookmark"
          title={place.label}
          subtitle={place.address}
          trailing={place === selectedPlace && selectedBadge}
          onPress={() => choosePlace(place)}
        />
      ))}
      <ListRow
        icon="add"
        tone="neutral"
        title={t("places.add")}
        subtitle={t("places.addDescription")}
        hasChevron
        onPress={() => sheet.closeThen(() => router.navigate("/places"))}
      />
    </Sheet>
  );
}
