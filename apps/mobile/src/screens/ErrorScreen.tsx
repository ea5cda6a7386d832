import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/ui";
import { ThemeProvider } from "@/theme/ThemeProvider";

/** Replaces the root layout after a render error, so it provides the theme itself. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(["account", "common"]);
  return (
    <ThemeProvider>
      <Screen title={t("common:appName")}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t("crash.title")}
          message={t("crash.message")}
          action={{ label: t("backToMap"), icon: "map-outline", onPress: () => void retry() }}
        />
      </Screen>
    </ThemeProvider>
  );
}
