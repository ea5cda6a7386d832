import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useCallback, useMemo, useRef, useState } from "react";

import { useAndroidBackButton } from "@/hooks/map/useAndroidBackButton";

import { ResultsHeader } from "./ResultsHeader";
import { ResultsList } from "./ResultsList";
import { ResultsToggle } from "./ResultsToggle";
import { sheetSurfaceProps } from "./SheetSurface";
import type { ResultsSheetProps } from "./sheetTypes";

export function ResultsSheet({ model, collapsedHeight, topInset }: ResultsSheetProps) {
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
          <ResultsToggle
            isExpanded={isExpanded}
            onPress={isExpanded ? collapseSheet : () => sheetRef.current?.expand()}
          />
        }
      />
      <ResultsList model={model} List={BottomSheetFlatList} />
    </BottomSheet>
  );
}
