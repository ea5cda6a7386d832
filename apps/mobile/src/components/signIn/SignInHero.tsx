import { View } from "react-native";

import { Illustration, Text, type IconName } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

interface SignInHeroProps {
  /** Leave out where the keyboard needs the room. */
  icon?: IconName;
  title: string;
  message: string;
}

export function SignInHero({ icon, title, message }: SignInHeroProps) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      {icon && <Illustration icon={icon} />}
      <Text role="heading" aria-level={2} variant="title" maxScale={1.5} isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="lead" color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  hero: { alignItems: "center", gap: spacing.sm },
  title: { alignSelf: "stretch", marginTop: spacing.lg },
  message: { alignSelf: "stretch" }
}));
