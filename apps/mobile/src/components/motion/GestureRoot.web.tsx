import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { createStyles } from "@/theme";

export function GestureRoot({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.root}>{children}</View>;
}

const useStyles = createStyles(() => ({ root: { flex: 1 } }));
