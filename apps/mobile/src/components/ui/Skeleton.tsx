import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";

import { Pulse } from "@/components/motion/Pulse";
import { createStyles, radius, spacing, useTheme } from "@/theme";

import { Card } from "./Card";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function Skeleton({ width = "100%", height, borderRadius = radius.sm }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.skeleton }} />;
}

/** Pulses the skeletons inside it and announces them as one loading indicator. */
export function SkeletonGroup({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pulse accessible role="progressbar" aria-label={t("loading")} style={[styles.group, style]}>
      {children}
    </Pulse>
  );
}

export function CardListSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={58} height={58} borderRadius={radius.md} />
          <View style={styles.lines}>
            <Skeleton width="65%" height={16} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(() => ({
  group: { gap: spacing.md },
  card: { flexDirection: "row", alignItems: "center" },
  lines: { flex: 1, gap: spacing.md }
}));
