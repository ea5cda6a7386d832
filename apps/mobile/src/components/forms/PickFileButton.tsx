import { ActivityIndicator } from "react-native";

import { IconTile, Text, Touchable, type IconName } from "@/components/ui";
import { createStyles, radius, spacing, useTheme } from "@/theme";

interface PickFileButtonProps {
  icon: IconName;
  label: string;
  hint: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** The dashed area that stands where a picked file will be. */
export function PickFileButton({ icon, label, hint, isLoading, onPress }: PickFileButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-busy={isLoading} onPress={() => onPress()} style={styles.button}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accentText} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} tone="tournament" />
      )}
      <Text variant="cardTitle" isCentered style={styles.label}>
        {label}
      </Text>
      <Text variant="secondary" color="textMuted" isCentered>
        {hint}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    padding: spacing.xl,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.textMuted,
    borderRadius: radius.lg
  },
  spinner: { height: 42 },
  label: { marginTop: spacing.sm }
}));
