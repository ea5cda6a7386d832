import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui";
import { createStyles, radius, spacing } from "@/theme";

import type { DateTimeInputProps } from "./types";

interface InputFrameProps extends PropsWithChildren<Pick<DateTimeInputProps, "mode" | "isInvalid">> {
  isFocused?: boolean;
}

export function InputFrame({ mode, isInvalid, isFocused, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isInvalid && styles.invalid, isFocused && styles.focused]}>
      <Icon name={mode === "date" ? "calendar-outline" : "time-outline"} size={20} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg
  },
  invalid: { borderColor: colors.danger },
  focused: { outlineStyle: "solid", outlineWidth: 2, outlineColor: colors.accentText }
}));
