import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { createStyles } from "@/theme";

/** Android crops a marker to its root view, so the frame leaves room for the shadow and for badges. */
export function PinFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View aria-hidden collapsable={false} style={styles.frame}>
      {children}
    </View>
  );
}

export const pinShadow = { boxShadow: "0 1px 4px rgba(2, 6, 23, 0.4)" } as const;

const useStyles = createStyles(() => ({ frame: { padding: 5 } }));
