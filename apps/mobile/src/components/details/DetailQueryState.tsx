import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorStatus } from "@/api/errors";
import { EmptyState, ErrorState, OfflineState, Screen } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { removeServerSummary } from "@/services/share/removeServerSummary";
import { createStyles } from "@/theme";
import { NAMESPACES, type ItemKind } from "@/utilities/details/detailItem";
import { goBack } from "@/utilities/navigation/goBack";

import { DetailSkeleton } from "./DetailSkeleton";

interface DetailQueryStateProps<Detail> {
  kind: ItemKind;
  query: UseQueryResult<Detail>;
  children: (detail: Detail) => ReactNode;
}

/** The shared page's style sheet hides the server-rendered summary once this `testID` is present. */
function SettledContent({ children }: PropsWithChildren) {
  const styles = useStyles();
  useEffect(removeServerSummary, []);
  return (
    <View testID="detail-content" style={styles.content}>
      {children}
    </View>
  );
}

/** Renders the detail, cached or fresh, or else the loading, offline, not-found or error state. */
export function DetailQueryState<Detail>({ kind, query, children }: DetailQueryStateProps<Detail>) {
  const { t } = useTranslation(["games", "tournaments"]);
  const isOnline = useIsOnline();
  const isNotFound = hasErrorStatus(query.error, 404);

  if (query.data && !isNotFound) return <SettledContent>{children(query.data)}</SettledContent>;
  if (query.isPending && isOnline) return <DetailSkeleton kind={kind} />;
  return (
    <SettledContent>
      <Screen title={t(`${NAMESPACES[kind]}:kind`)} onBack={goBack}>
        {isNotFound && (
          <EmptyState
            icon="help"
            title={t(`${NAMESPACES[kind]}:notFound`)}
            message={t("detail.notFoundMessage")}
            action={{ label: t("detail.openMap"), onPress: () => router.dismissTo("/") }}
          />
        )}
        {!isNotFound && isOnline && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
        {!isNotFound && !isOnline && <OfflineState />}
      </Screen>
    </SettledContent>
  );
}

const useStyles = createStyles(() => ({ content: { flex: 1 } }));
