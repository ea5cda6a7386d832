import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { BlockedUserRow } from "@/components/moderation/BlockedUserRow";
import {
  Card,
  CardListSkeleton,
  EmptyState,
  ErrorState,
  OfflineBanner,
  OfflineState,
  Screen,
  Text
} from "@/components/ui";
import { useBlockList } from "@/hooks/moderation/useBlockList";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSessionUser } from "@/stores/sessionStore";
import { goBack } from "@/utilities/navigation/goBack";

function BlockedPlayerList() {
  const { t } = useTranslation(["moderation", "common"]);
  const isOnline = useIsOnline();
  const { data: blockList, error, refetch } = useBlockList();

  if (!blockList && !isOnline) return <OfflineState />;
  if (!blockList && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!blockList) return <CardListSkeleton cardCount={2} />;
  if (blockList.users.length === 0) {
    return (
      <EmptyState
        icon="happy-outline"
        title={t("blockedPlayers.emptyTitle")}
        message={t("blockedPlayers.emptyMessage")}
      />
    );
  }
  return (
    <>
      <OfflineBanner />
      <Text color="textMuted">
        {t(isOnline ? "blockedPlayers.explanation" : "common:offline.actionDisabled")}
      </Text>
      <Card>
        {blockList.users.map((user) => (
          <BlockedUserRow key={user.id} user={user} />
        ))}
      </Card>
    </>
  );
}

export function BlockedPlayersScreen() {
  const { t } = useTranslation(["moderation", "common"]);
  const isSignedIn = useSessionUser() !== null;
  return (
    <Screen title={t("blockedPlayers.title")} onBack={goBack}>
      {isSignedIn ? (
        <BlockedPlayerList />
      ) : (
        <EmptyState
          icon="person-outline"
          title={t("blockedPlayers.signedOutTitle")}
          action={{ label: t("common:actions.signIn"), onPress: () => router.navigate("/sign-in") }}
        />
      )}
    </Screen>
  );
}
