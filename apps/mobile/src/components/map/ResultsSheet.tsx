import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import { useAndroidBackButton } from "@/hooks/map/useAndroidBackButton";
import type { MapScreenModel } from "@/hooks/map/useMapScreen";
import { createStyles, spacing } from "@/theme";

import { ResultsHeader } from "./ResultsHeader";
import { ResultsList } from "./ResultsList";
import { sheetSurfaceProps } from "./SheetSurface";

interface ResultsSheetProps {
  model: MapScreenModel;
  collapsedHeight: number;
  /** The expanded sheet stops this far from the top of the screen. */
  topInset: number;
}

export function ResultsSheet({ model, collapsedHeight, topInset }: ResultsSheetProps) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, "100%"], [collapsedHeight]);
  const collapseSheet = useCallback(() => sheetRef.current?.collapse(), []);
  useAndroidBackButton(isExpanded, collapseSheet);

  return (
    <BottomSheet
      {...sheetSurfaceProps}
      ref={sheetRef}
      snapPoints={snapPoints}
      topInset={topInset}
      animateOnMount={false}
      enableDynamicSizing={false}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <ResultsHeader
        model={model}
        trailing={
          <IconButton
            variant="plain"
            icon={isExpanded ? "chevron-down" : "chevron-up"}
            label={t(isExpanded ? "results.collapse" : "results.expand")}
            onPress={isExpanded ? collapseSheet : () => sheetRef.current?.expand()}
            style={styles.toggle}
          />
        }
      />
      <ResultsList model={model} List={BottomSheetFlatList} />
    </BottomSheet>
  );
}

const useStyles = createStyles(() => ({ toggle: { marginRight: -spacing.md } }));
