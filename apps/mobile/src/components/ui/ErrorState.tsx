import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/getErrorMessage";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t("loadFailed")}
      message={getErrorMessage(error)}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

/** For a screen that has nothing cached while the server is unreachable. It loads by itself on reconnection. */
export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t("offline.stateTitle")}
      message={t("offline.stateMessage")}
    />
  );
}
