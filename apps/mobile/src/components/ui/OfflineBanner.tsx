import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "@/hooks/useIsOnline";
import { createStyles, radius, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** Renders nothing while the server is reachable. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={18} color="background" />
      <Text variant="secondaryStrong" color="background">
        {t("offline.title")}
      </Text>
      <Text variant="secondary" color="background" style={styles.message}>
        {t("offline.message")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.text
  },
  message: { flexShrink: 1 }
}));
