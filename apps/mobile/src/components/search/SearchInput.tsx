import { useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { MAX_SEARCH_LENGTH } from "@/api/placeSearch";
import { Icon, IconButton } from "@/components/ui";
import { createStyles, getTextStyle, MAX_TEXT_SCALE, radius, spacing, touchTarget, useTheme } from "@/theme";

interface SearchInputProps {
  value: string;
  onChange: (text: string) => void;
  ref: Ref<TextInput>;
}

export function SearchInput({ value, onChange, ref }: SearchInputProps) {
  const { t } = useTranslation("search");
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search" size={20} />
      <TextInput
        ref={ref}
        aria-label={t("inputLabel")}
        placeholder={t("placeholder")}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton variant="plain" icon="close-circle" label={t("clearText")} onPress={() => onChange("")} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.pill
  },
  focused: { borderColor: colors.accentText },
  input: {
    ...getTextStyle("input"),
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.secondary,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: "solid",
    outlineWidth: 0
  }
}));
