import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, layout, spacing, touchTarget } from "@/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows an X. */
  onClose?: () => void;
  trailing?: ReactNode;
}

/** A tab, which has no arrow and no X, gets the large title. */
export function ScreenHeader({ title, onBack, onClose, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && <IconButton label={t("actions.back")} icon="chevron-back" onPress={onBack} />}
      {onClose && <IconButton label={t("actions.close")} icon="close" onPress={onClose} />}
      <Text
        role="heading"
        aria-level={1}
        variant={onBack || onClose ? "heading" : "title"}
        maxScale={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: layout.contentMaxWidth,
    minHeight: touchTarget.secondary + spacing.md + spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm
  },
  title: { flex: 1 }
}));
