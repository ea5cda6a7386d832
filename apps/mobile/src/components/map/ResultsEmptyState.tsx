import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, CardListSkeleton, Text } from "@/components/ui";
import type { ButtonProps } from "@/components/ui/Button";
import { useActiveFilters } from "@/hooks/map/useActiveFilters";
import type { MapResults } from "@/hooks/map/useMapResults";
import { useIsOnline } from "@/hooks/useIsOnline";
import { requireSignIn } from "@/services/session/requireSignIn";
import { resetFilters } from "@/stores/filtersStore";
import { createStyles, spacing } from "@/theme";
import { countActiveFilters } from "@/utilities/filters/filters";

/** Continues the title that `ResultsHeader` shows for an empty list. */
export function ResultsEmptyState({ results: { status, retry } }: { results: MapResults }) {
  const { t } = useTranslation(["map", "common"]);
  const styles = useStyles();
  const hasFilters = countActiveFilters(useActiveFilters()) > 0;
  const isOnline = useIsOnline();

  function getAdvice(): { message: string; action?: ButtonProps } {
    if (status === "offline") return { message: t("results.offlineMessage") };
    if (status === "error") {
      return {
        message: t("results.errorMessage"),
        action: { label: t("common:actions.retry"), icon: "refresh", onPress: retry }
      };
    }
    if (hasFilters) {
      return {
        message: t("results.filteredMessage"),
        action: { label: t("results.filteredAction"), icon: "close", onPress: resetFilters }
      };
    }
    if (!isOnline) return { message: t("common:offline.actionDisabled") };
    const openForm = () => requireSignIn(() => router.push("/post-game"));
    return {
      message: t("results.emptyMessage"),
      action: { label: t("results.emptyAction"), icon: "add", onPress: openForm }
    };
  }

  if (status === "loading") return <CardListSkeleton />;
  const { message, action } = getAdvice();
  return (
    <View style={styles.container}>
      <Text color="textMuted">{message}</Text>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const useStyles = createStyles(() => ({ container: { gap: spacing.lg } }));
