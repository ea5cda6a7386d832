import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MapScreenModel } from "@/hooks/map/useMapScreen";
import { useRevealSummaryPin } from "@/hooks/map/useRevealSummaryPin";
import { createStyles, floatingShadow, layout, spacing } from "@/theme";

import { ItemSummary } from "./ItemSummary";
import { MapButtons } from "./MapButtons";
import { MapSearchBar } from "./MapSearchBar";
import { ResultsHeader } from "./ResultsHeader";
import { ResultsList } from "./ResultsList";
import { ResultsMap } from "./ResultsMap";
import { ZoomButtons } from "./ZoomButtons";

const ATTRIBUTION_HEIGHT = 32;

export function WideMapLayout({ model }: { model: MapScreenModel }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const { controller, selection, dialogs } = model;
  const { summaryItem } = selection;
  const [bottomRowHeight, setBottomRowHeight] = useState(0);
  useRevealSummaryPin(model, bottomRowHeight + ATTRIBUTION_HEIGHT);

  return (
    <View style={styles.screen}>
      <View style={[styles.panel, { paddingTop }]}>
        <MapSearchBar dialogs={dialogs} isFloating={false} />
        <ResultsHeader model={model} />
        <ResultsList model={model} List={FlatList} />
      </View>
      <View style={styles.map}>
        <ResultsMap model={model} />
        <View pointerEvents="box-none" style={[styles.overlay, { paddingTop }]}>
          <ZoomButtons controller={controller} />
          <View
            pointerEvents="box-none"
            style={styles.bottomRow}
            onLayout={({ nativeEvent }) => setBottomRowHeight(nativeEvent.layout.height)}
          >
            <MapButtons dialogs={dialogs} />
            {summaryItem && (
              <View style={styles.summary}>
                <ItemSummary item={summaryItem} onClose={selection.clear} />
              </View>
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  panel: { width: layout.panelWidth, borderRightWidth: 1, borderColor: colors.border },
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.surfaceSecondary },
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: "space-between",
    padding: spacing.lg,
    paddingBottom: ATTRIBUTION_HEIGHT
  },
  bottomRow: {
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: spacing.md
  },
  summary: {
    ...floatingShadow,
    width: layout.panelWidth,
    maxWidth: "100%",
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: spacing.xxl
  }
}));
