import { View } from "react-native";

import { Text } from "@/components/ui";
import { createStyles, radius } from "@/theme";

import { PinFrame, pinShadow } from "./PinFrame";

interface GamePinProps {
  freeSeats: number;
  isSelected?: boolean;
}

export function GamePin({ freeSeats, isSelected = false }: GamePinProps) {
  const styles = useStyles();
  const isFull = freeSeats === 0;
  return (
    <PinFrame>
      <View style={[styles.circle, isFull && styles.full, isSelected && styles.selected]}>
        <Text variant={isSelected ? "heading" : "button"} color={isFull ? "white" : "onAccent"} maxScale={1}>
          {freeSeats}
        </Text>
      </View>
    </PinFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    ...pinShadow,
    alignItems: "center",
    justifyContent: "center",
    width: 40,
    height: 40,
    backgroundColor: colors.accent,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.pill
  },
  full: { backgroundColor: colors.fullGame },
  selected: { width: 54, height: 54, borderWidth: 4 }
}));
