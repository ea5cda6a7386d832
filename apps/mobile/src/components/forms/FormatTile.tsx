import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/client";
import { Icon, Text, Touchable } from "@/components/ui";
import { createStyles, radius, spacing } from "@/theme";

/** The number of dots in each row of a tile's pictogram. */
const DOT_ROWS: Partial<Record<Schemas["PlayFormat"], number[]>> = {
  singles: [2],
  doubles: [2, 2],
  triples: [3, 3],
  melee: [4, 4]
};

interface FormatTileProps {
  format: Schemas["PlayFormat"];
  isSelected: boolean;
  /** Lays the tiles out three to a row instead of five. */
  isWrapped: boolean;
  onPress: () => void;
}

export function FormatTile({ format, isSelected, isWrapped, onPress }: FormatTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dotRows = DOT_ROWS[format]?.map((dotCount, rowIndex) => (
    <View key={rowIndex} style={styles.dotRow}>
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
      ))}
    </View>
  ));
  return (
    <Touchable
      role="radio"
      aria-label={t(`format.${format}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isWrapped && styles.wrapped, isSelected && styles.selected]}
    >
      <View style={styles.pictogram}>
        {dotRows ?? <Icon name="ellipsis-horizontal" color={isSelected ? "accentText" : "textMuted"} />}
      </View>
      <Text variant="captionStrong">{t(`format.${format}`)}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 3,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg
  },
  wrapped: { minWidth: "30%" },
  // The padding gives up what the border gains, so that selecting a tile moves nothing.
  selected: {
    paddingHorizontal: 2,
    paddingVertical: spacing.md - 1,
    backgroundColor: colors.accentSoft,
    borderWidth: 2,
    borderColor: colors.accentText
  },
  pictogram: { alignItems: "center", justifyContent: "center", gap: 3, minWidth: 45, height: 24 },
  dotRow: { flexDirection: "row", gap: 3 },
  dot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.textMuted },
  selectedDot: { backgroundColor: colors.accentText }
}));
