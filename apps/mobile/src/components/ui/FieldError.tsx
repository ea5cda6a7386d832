import { useEffect } from "react";
import { View } from "react-native";

import { announceOnIos } from "@/services/announceOnIos";
import { createStyles, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function FieldError({ message }: { message?: string }) {
  const styles = useStyles();
  useEffect(() => {
    if (message) announceOnIos(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="secondaryStrong" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  message: { flex: 1 }
}));
