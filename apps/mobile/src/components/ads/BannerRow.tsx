import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { createStyles, layout, radius, spacing } from "@/theme";

export const BANNER_PICTURE_SIZE = 38;
const BANNER_HEIGHT = 56;
/** The largest text at which two lines fit in `BANNER_HEIGHT`. */
const MAX_BANNER_TEXT_SCALE = 1.3;

interface BannerRowProps {
  picture: ReactNode;
  title: string;
  body: string;
  onPress: () => void;
}

/** Every banner has the same height, so that the screen does not move when an ad arrives. */
export function BannerRow({ picture, title, body, onPress }: BannerRowProps) {
  const { t } = useTranslation("ads");
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Touchable role="link" onPress={() => onPress()} style={styles.row}>
        {picture}
        <View style={styles.texts}>
          <Text variant="secondaryStrong" numberOfLines={1} maxScale={MAX_BANNER_TEXT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} maxScale={MAX_BANNER_TEXT_SCALE}>
            {body}
          </Text>
        </View>
        <View style={styles.label}>
          <Text variant="label" color="textMuted" maxScale={MAX_BANNER_TEXT_SCALE}>
            {t("label")}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    height: BANNER_HEIGHT,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border
  },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: layout.contentMaxWidth,
    paddingHorizontal: layout.gutter
  },
  texts: { flex: 1 },
  label: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill
  }
}));
