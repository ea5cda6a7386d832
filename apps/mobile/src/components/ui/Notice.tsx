import { View } from "react-native";

import { createStyles, getTextScale, radius, spacing, tones, useTheme, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ICON_SIZE = 20;

interface NoticeProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An inline message, such as why an action is disabled. */
export function Notice({ icon, message, title, tone = "neutral", action }: NoticeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} color={foreground} />
      </View>
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={tone === "neutral" ? "accentText" : foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg
  },
  // Centers the icon on the first text line at every text scale.
  icon: { justifyContent: "center", height: ICON_SIZE * getTextScale() },
  texts: { flex: 1 },
  action: { alignSelf: "flex-start", justifyContent: "center", minHeight: 44, marginBottom: -spacing.sm }
}));
