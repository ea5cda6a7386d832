import { View } from "react-native";

import { PinFrame, pinShadow } from "@/components/map/PinFrame";
import { Icon } from "@/components/ui";
import { createStyles, radius } from "@/theme";

/** Marks the pitch of a cancelled or past game, which has no free seats to count. */
export function EndedGamePin() {
  const styles = useStyles();
  return (
    <PinFrame>
      <View style={styles.circle}>
        <Icon name="location" color="white" />
      </View>
    </PinFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    ...pinShadow,
    padding: 10,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.pill,
    backgroundColor: colors.fullGame
  }
}));
