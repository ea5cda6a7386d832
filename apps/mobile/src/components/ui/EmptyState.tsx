import { View } from "react-native";

import { createStyles, spacing, type Tone } from "@/theme";

import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { Illustration } from "./Illustration";
import { Text } from "./Text";

interface EmptyStateProps {
  /** Leave out where there is no room for the illustration, such as in a collapsed sheet. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && <Illustration icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="subheading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "center",
    gap: spacing.xl,
    width: "100%",
    maxWidth: 360,
    padding: spacing.md
  },
  texts: { gap: spacing.sm, alignSelf: "stretch" },
  action: { alignSelf: "stretch" }
}));
