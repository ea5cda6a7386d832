import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { announceOnIos } from "@/services/announceOnIos";
import { createStyles, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, description, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    announceOnIos(String(nextValue));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="cardTitle">{label}</Text>
        {description ? (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={styles.controls}>
        <IconButton
          label={t("stepper.decrease", { label })}
          icon="remove"
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="subheading" aria-live="polite" isCentered style={styles.value}>
          {value}
        </Text>
        <IconButton
          label={t("stepper.increase", { label })}
          icon="add"
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  controls: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 40 }
}));
