import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Card, Text } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

/** The props that `GameCard` and `TournamentCard` have in common. */
export interface ItemCardProps {
  subtitle: string;
  onPress: () => void;
  badge?: ReactNode;
  /** Shown across the bottom. The whole card is a button, so it must contain no control. */
  footer?: ReactNode;
  isCancelled?: boolean;
}

interface ItemCardLayoutProps extends PropsWithChildren<ItemCardProps> {
  title: string;
  leading: ReactNode;
}

export function ItemCard(props: ItemCardLayoutProps) {
  const { title, subtitle, leading, badge, footer, isCancelled, onPress, children } = props;
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        {leading}
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={2} style={isCancelled && styles.cancelled}>
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
          <View style={styles.lastLine}>
            {children}
            {badge}
          </View>
        </View>
      </View>
      {footer}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  cancelled: { textDecorationLine: "line-through" },
  lastLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs
  }
}));
