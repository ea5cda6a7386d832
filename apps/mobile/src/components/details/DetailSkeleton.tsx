import { View } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components/ui";
import { createStyles, radius, spacing, touchTarget } from "@/theme";
import type { ItemKind } from "@/utilities/details/detailItem";

import { DetailLayout } from "./DetailLayout";

function FactSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={42} height={42} borderRadius={radius.md} />
      <View style={styles.lines}>
        <Skeleton width="60%" height={16} />
        <Skeleton width="35%" height={12} />
      </View>
    </View>
  );
}

export function DetailSkeleton({ kind }: { kind: ItemKind }) {
  return (
    <DetailLayout
      hero={{
        type: kind === "game" ? "map" : "poster",
        render: (height) => <Skeleton height={height} borderRadius={0} />
      }}
      footer={
        <>
          <Skeleton height={touchTarget.primary} borderRadius={radius.lg} />
          <Skeleton height={touchTarget.secondary} borderRadius={radius.lg} />
        </>
      }
    >
      <SkeletonGroup>
        <Skeleton width={170} height={24} borderRadius={radius.pill} />
        <Skeleton width="70%" height={30} />
        <FactSkeleton />
        <FactSkeleton />
        <Skeleton height={150} borderRadius={radius.lg} />
      </SkeletonGroup>
    </DetailLayout>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm }
}));
