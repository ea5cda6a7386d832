import { StyleSheet, View } from "react-native";

import { dragAreaStyle } from "@/components/motion/cssMotion";
import { useDismissDrag } from "@/components/motion/useDismissDrag";
import { createStyles } from "@/theme";

import { SheetBackground, SheetHandle } from "./SheetSurface";
import type { SummarySheetProps } from "./sheetTypes";

export function SummarySheet({ minHeight, onHeightChange, onDismiss, children }: SummarySheetProps) {
  const styles = useStyles();
  const { dragStyle, onPointerDown } = useDismissDrag(onDismiss);
  return (
    <View
      onPointerDown={onPointerDown}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.sheet, { minHeight }, dragAreaStyle, dragStyle]}
    >
      <SheetBackground style={StyleSheet.absoluteFill} />
      <SheetHandle />
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({ sheet: { position: "absolute", left: 0, right: 0, bottom: 0 } }));
