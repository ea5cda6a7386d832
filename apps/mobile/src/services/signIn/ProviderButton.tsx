import Ionicons from "@expo/vector-icons/Ionicons";
import { Pressable, Text, View } from "react-native";

import {
  createStyles,
  getTextStyle,
  MAX_TEXT_SCALE,
  opacity,
  radius,
  spacing,
  touchTarget,
  useTheme
} from "@/theme";
import { providerButtonColors } from "@/theme/brandColors";

import { GoogleLogo } from "./GoogleLogo";
import type { SignInProvider } from "./types";

const LOGO_SIZE = 22;

interface ProviderButtonProps {
  provider: SignInProvider;
  label: string;
  onPress: () => void;
}

/** A button in the provider's own colors, which do not follow the palette. */
export function ProviderButton({ provider, label, onPress }: ProviderButtonProps) {
  const styles = useStyles();
  const colors = providerButtonColors[provider][useTheme().scheme];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.background, borderColor: colors.border },
        pressed && styles.pressed
      ]}
    >
      <View aria-hidden>
        {provider === "apple" ? (
          <Ionicons name="logo-apple" size={LOGO_SIZE} color={colors.text} />
        ) : (
          <GoogleLogo size={LOGO_SIZE} />
        )}
      </View>
      <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.label, { color: colors.text }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(() => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    minHeight: touchTarget.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.lg
  },
  pressed: { opacity: opacity.pressed },
  label: { ...getTextStyle("button"), flexShrink: 1, textAlign: "center" }
}));
