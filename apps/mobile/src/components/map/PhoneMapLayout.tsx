import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MapScreenModel } from "@/hooks/map/useMapScreen";
import { useRevealSummaryPin } from "@/hooks/map/useRevealSummaryPin";
import { createStyles, layout, spacing } from "@/theme";

import { ItemSummary } from "./ItemSummary";
import { MAP_BUTTONS_HEIGHT, MapButtons } from "./MapButtons";
import { MapSearchBar } from "./MapSearchBar";
import { ResultsMap } from "./ResultsMap";
import { ResultsSheet } from "./ResultsSheet";
import { SHEET_CORNER_RADIUS } from "./SheetSurface";
import { SummarySheet } from "./SummarySheet";

const COLLAPSED_HEIGHT = { min: 170, max: 222, windowRatio: 0.27 };

/** The map ends where the collapsed sheet starts, so every listed item is really in view. */
export function PhoneMapLayout({ model }: { model: MapScreenModel }) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.md;
  const { min, max, windowRatio } = COLLAPSED_HEIGHT;
  const collapsedHeight = Math.min(
    Math.max(Math.round(useWindowDimensions().height * windowRatio), min),
    max
  );
  const [searchBarHeight, setSearchBarHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(collapsedHeight);
  const { selection, dialogs } = model;
  const { summaryItem } = selection;
  // On a small screen or with large text, a tall summary takes the buttons' room.
  const summaryOverflow = summaryItem ? summaryHeight - collapsedHeight : 0;
  const hasButtons = summaryOverflow <= spacing.sm;
  useRevealSummaryPin(model, hasButtons ? MAP_BUTTONS_HEIGHT : summaryOverflow);

  return (
    <View style={[styles.screen, { paddingBottom: collapsedHeight }]}>
      <ResultsMap model={model} bottomOverdraw={SHEET_CORNER_RADIUS} />
      <View
        pointerEvents="box-none"
        style={[styles.searchBar, { top: topInset }]}
        onLayout={({ nativeEvent }) => setSearchBarHeight(nativeEvent.layout.height)}
      >
        <MapSearchBar dialogs={dialogs} isFloating />
      </View>
      {hasButtons && (
        <View pointerEvents="box-none" style={[styles.buttons, { bottom: collapsedHeight }]}>
          <MapButtons dialogs={dialogs} />
        </View>
      )}
      {summaryItem ? (
        <SummarySheet
          minHeight={collapsedHeight}
          onHeightChange={setSummaryHeight}
          onDismiss={selection.clear}
        >
          <ItemSummary item={summaryItem} onClose={selection.clear} />
        </SummarySheet>
      ) : (
        <ResultsSheet model={model} collapsedHeight={collapsedHeight} topInset={topInset + searchBarHeight} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.surfaceSecondary },
  searchBar: { position: "absolute", left: 0, right: 0 },
  buttons: { position: "absolute", right: layout.gutter, paddingBottom: spacing.md }
}));
