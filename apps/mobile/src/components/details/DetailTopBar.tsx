import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, Text } from "@/components/ui";
import { createStyles, layout, spacing, touchTarget } from "@/theme";
import { goBack } from "@/utilities/navigation/goBack";

/** Without the top inset. */
export const TOP_BAR_HEIGHT = touchTarget.secondary + 2 * spacing.md;

interface DetailTopBarProps {
  /** False while the buttons float over the map or the poster. */
  isOpaque: boolean;
  title?: string;
  onOpenOptions?: () => void;
}

export function DetailTopBar({ isOpaque, title, onOpenOptions }: DetailTopBarProps) {
  const { t } = useTranslation(["games", "common"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = isOpaque ? "outlined" : "floating";
  return (
    <View style={[styles.bar, isOpaque && styles.opaque, { paddingTop: insets.top + spacing.md }]}>
      <IconButton label={t("common:actions.back")} icon="chevron-back" variant={variant} onPress={goBack} />
      {title ? (
        <Text
          aria-hidden
          variant="subheading"
          numberOfLines={1}
          maxScale={1.3}
          isCentered
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      {onOpenOptions && (
        <IconButton
          label={t("detail.options")}
          icon="ellipsis-horizontal"
          variant={variant}
          onPress={onOpenOptions}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingBottom: spacing.md,
    pointerEvents: "box-none"
  },
  opaque: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: "auto"
  },
  title: { flex: 1 }
}));
