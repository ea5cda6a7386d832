import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { createStyles, radius, spacing } from "@/theme";

import { PinFrame, pinShadow } from "./PinFrame";

const STACK_OFFSET = 5;

interface ClusterPinProps {
  itemCount: number;
  isSelected: boolean;
}

/** Stacked squares, so that the count is not mistaken for a game's free seats. */
export function ClusterPin({ itemCount, isSelected }: ClusterPinProps) {
  const styles = useStyles();
  return (
    <PinFrame>
      <View>
        <View style={[styles.square, styles.back]} />
        <View style={[styles.square, styles.front, isSelected && styles.selected]}>
          <Text variant={isSelected ? "heading" : "bodyStrong"} color="background" maxScale={1}>
            {itemCount < 1000 ? itemCount : `${Math.floor(itemCount / 1000)}k`}
          </Text>
        </View>
      </View>
    </PinFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  square: { ...pinShadow, borderWidth: 2, borderColor: colors.background, borderRadius: radius.md + 1 },
  back: {
    ...StyleSheet.absoluteFill,
    left: STACK_OFFSET,
    bottom: STACK_OFFSET,
    backgroundColor: colors.textMuted
  },
  front: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 36,
    height: 36,
    marginTop: STACK_OFFSET,
    marginRight: STACK_OFFSET,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.text
  },
  selected: { minWidth: 50, height: 50 }
}));
