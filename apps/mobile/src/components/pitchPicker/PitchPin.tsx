import { View } from "react-native";

import { pinShadow } from "@/components/map/PinFrame";
import { Icon } from "@/components/ui";
import { createStyles, radius } from "@/theme";

export function PitchPin() {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name="location" size={20} color="onAccent" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    ...pinShadow,
    alignItems: "center",
    justifyContent: "center",
    width: 42,
    height: 42,
    backgroundColor: colors.accent,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.pill
  }
}));
