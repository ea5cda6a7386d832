import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, radius, spacing } from "@/theme";

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  const { t } = useTranslation("welcome");
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t("progress", { position: pageIndex + 1, total: pageCount })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: 6, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.skeleton },
  currentDot: { width: 26, backgroundColor: colors.accent }
}));
