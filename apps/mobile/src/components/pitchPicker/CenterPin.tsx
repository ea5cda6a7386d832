import { StyleSheet, View } from "react-native";

import { createStyles, radius } from "@/theme";

import { PitchPin } from "./PitchPin";

const TIP_SIZE = 8;

/** A pin whose tip marks the center of its parent, while the map moves under it. */
export function CenterPin() {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.upperHalf}>
        <PitchPin />
        <View style={styles.stem} />
        <View style={styles.tip} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  upperHalf: { alignItems: "center", justifyContent: "flex-end", height: "50%" },
  stem: { width: 3, height: 14, backgroundColor: colors.text },
  tip: {
    width: TIP_SIZE,
    height: TIP_SIZE,
    marginVertical: -TIP_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.text
  }
}));
