import { useState, type CSSProperties } from "react";

import { Text } from "@/components/ui";
import { createStyles, getTextStyle, useTheme, type Theme } from "@/theme";

import { InputFrame } from "./InputFrame";
import { formatInputValue } from "./pickerValue";
import type { DateTimeInputProps } from "./types";

/** Without a maximum, browsers accept years of six digits. */
const MAX_DATE = "9999-12-31";

function createInputStyle({ colors, scheme }: Theme, isFocused: boolean): CSSProperties {
  const { fontFamily, fontSize } = getTextStyle("cardTitle");
  return {
    position: "absolute",
    inset: 0,
    boxSizing: "border-box",
    width: "100%",
    height: "100%",
    padding: "0 14px",
    border: "none",
    borderRadius: "inherit",
    outline: "none",
    cursor: "pointer",
    opacity: isFocused ? 1 : 0,
    background: colors.surface,
    color: colors.text,
    colorScheme: scheme,
    fontFamily,
    fontSize
  };
}

/** The browser's own input lies over the formatted value, and shows while it has the focus. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, label, value, min, max, isInvalid, onChange } = props;
  const theme = useTheme();
  const styles = useStyles();
  // Null without the focus. A half-typed value is "", which must neither reach the form nor be overwritten.
  const [draft, setDraft] = useState<string | null>(null);
  const isFocused = draft !== null;

  function changeDraft(text: string) {
    setDraft(text);
    if (text) onChange(text);
  }

  return (
    <InputFrame mode={mode} isInvalid={isInvalid} isFocused={isFocused}>
      <Text aria-hidden variant="cardTitle" style={styles.value}>
        {formatInputValue(props)}
      </Text>
      <input
        type={mode}
        required
        aria-label={label}
        aria-invalid={isInvalid}
        value={draft ?? value}
        min={min}
        max={mode === "date" ? (max ?? MAX_DATE) : undefined}
        onFocus={() => setDraft(value)}
        onBlur={() => setDraft(null)}
        onChange={(event) => changeDraft(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={createInputStyle(theme, isFocused)}
      />
    </InputFrame>
  );
}

const useStyles = createStyles(() => ({ value: { flexShrink: 1 } }));
