import type { Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { createStyles, getTextStyle, MAX_TEXT_SCALE, radius, spacing, useTheme } from "@/theme";

import { FieldError } from "./FieldError";
import { SectionLabel } from "./Section";
import { Text } from "./Text";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, multiline, ...inputProps }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        multiline={multiline}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        style={[styles.input, multiline && styles.multiline, error ? styles.invalid : null]}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  input: {
    ...getTextStyle("input"),
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    outlineColor: colors.accentText
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger }
}));
