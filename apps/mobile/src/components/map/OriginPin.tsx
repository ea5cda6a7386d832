import { View } from "react-native";

import { Icon } from "@/components/ui";
import { createStyles, radius } from "@/theme";

import { PinFrame, pinShadow } from "./PinFrame";

/** Marks what distances are measured from: a saved place or the device's position. */
export function OriginPin({ isSavedPlace }: { isSavedPlace: boolean }) {
  const styles = useStyles();
  return (
    <PinFrame>
      <View style={styles.circle}>
        <Icon name={isSavedPlace ? "bookmark" : "navigate"} size={15} color="accentText" />
      </View>
    </PinFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    ...pinShadow,
    alignItems: "center",
    justifyContent: "center",
    width: 30,
    height: 30,
    backgroundColor: colors.surface,
    borderWidth: 2,
    borderColor: colors.accentText,
    borderRadius: radius.pill
  }
}));
