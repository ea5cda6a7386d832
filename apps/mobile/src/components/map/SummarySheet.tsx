import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";

import { SHEET_HANDLE_HEIGHT, sheetSurfaceProps } from "./SheetSurface";
import type { SummarySheetProps } from "./sheetTypes";

/** A sheet over the map, as tall as its content. */
export function SummarySheet({ minHeight, onHeightChange, onDismiss, children }: SummarySheetProps) {
  return (
    <BottomSheet {...sheetSurfaceProps} enablePanDownToClose animateOnMount={false} onClose={onDismiss}>
      <BottomSheetView
        style={{ minHeight: minHeight - SHEET_HANDLE_HEIGHT }}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height + SHEET_HANDLE_HEIGHT)}
      >
        {children}
      </BottomSheetView>
    </BottomSheet>
  );
}
