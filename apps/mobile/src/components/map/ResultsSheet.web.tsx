import { useState } from "react";
import { FlatList, StyleSheet, View, type ViewStyle } from "react-native";

import { createTransition, dragAreaStyle } from "@/components/motion/cssMotion";
import { exceedsDragThreshold, SLIDE } from "@/components/motion/parameters";
import { usePointerDrag } from "@/components/motion/usePointerDrag";
import { createStyles } from "@/theme";

import { ResultsHeader } from "./ResultsHeader";
import { ResultsList } from "./ResultsList";
import { ResultsToggle } from "./ResultsToggle";
import { SheetBackground, SheetHandle } from "./SheetSurface";
import type { ResultsSheetProps } from "./sheetTypes";

/** Collapsed, the whole sheet can be dragged. Expanded, the header can, and the list scrolls. */
export function ResultsSheet({ model, collapsedHeight, topInset }: ResultsSheetProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const [expandedHeight, setExpandedHeight] = useState(collapsedHeight);
  const { distance, onPointerDown } = usePointerDrag({
    axis: "clientY",
    onRelease: (finalDistance, velocity) => {
      const sign = isExpanded ? 1 : -1;
      if (exceedsDragThreshold(sign * finalDistance, sign * velocity)) setIsExpanded(!isExpanded);
    }
  });
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight;
  const heightStyle: ViewStyle =
    distance === null
      ? { height: restingHeight, ...createTransition("height", SLIDE.enterDurationMs) }
      : { height: Math.max(restingHeight - distance, collapsedHeight) };

  return (
    <View
      style={[styles.track, { top: topInset }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen measures zero.
        if (layout.height > 0) setExpandedHeight(layout.height);
      }}
    >
      <View style={[styles.sheet, heightStyle]}>
        <SheetBackground style={StyleSheet.absoluteFill} />
        <View onPointerDown={onPointerDown} style={dragAreaStyle}>
          <SheetHandle />
          <ResultsHeader
            model={model}
            trailing={<ResultsToggle isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />}
          />
        </View>
        <View onPointerDown={isExpanded ? undefined : onPointerDown} style={styles.list}>
          <ResultsList model={model} List={FlatList} style={!isExpanded && dragAreaStyle} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  track: { ...StyleSheet.absoluteFill, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: { maxHeight: "100%" },
  list: { flex: 1 }
}));
