import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { View } from "react-native";

import { createStyles, floatingShadow, radius, spacing } from "@/theme";

export const SHEET_CORNER_RADIUS = spacing.xxl;
export const SHEET_HANDLE_HEIGHT = 12;

export function SheetBackground({ style }: Pick<BottomSheetBackgroundProps, "style">) {
  const styles = useStyles();
  return <View pointerEvents="none" style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** The look of the sheets over the map. The library's own parts pose as unlabelled sliders to screen readers. */
export const sheetSurfaceProps = {
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null
};

const useStyles = createStyles(({ colors }) => ({
  background: {
    ...floatingShadow,
    backgroundColor: colors.background,
    borderTopLeftRadius: SHEET_CORNER_RADIUS,
    borderTopRightRadius: SHEET_CORNER_RADIUS
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: SHEET_HANDLE_HEIGHT - 4,
    backgroundColor: colors.skeleton,
    borderRadius: radius.pill
  }
}));
