import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, Notice } from "@/components/ui";
import { useMarkChangesSeen } from "@/hooks/agenda/useMarkChangesSeen";
import { useUpcomingAgenda } from "@/hooks/agenda/useUpcomingAgenda";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { createStyles, spacing } from "@/theme";
import { getStartTime } from "@/utilities/agenda/agendaItem";

import { AgendaList } from "./AgendaList";
import { AgendaPlaceholder } from "./AgendaPlaceholder";
import { RemindersNotice } from "./RemindersNotice";

export function UpcomingAgenda() {
  const { t } = useTranslation("agenda");
  const styles = useStyles();
  const now = useNow();
  const isOnline = useIsOnline();
  const agenda = useUpcomingAgenda();
  const markChangesSeen = useMarkChangesSeen();
  const items = (agenda.data ?? []).filter((item) => getStartTime(item) > now.getTime());
  const changedItems = items.filter((item) => item.unseenChanges.length > 0);

  return (
    <AgendaList
      items={items}
      now={now}
      onRefresh={agenda.refetch}
      header={
        <View style={styles.notices}>
          {changedItems.length > 0 && (
            <Notice
              icon="notifications"
              tone="tournament"
              message={t("changedCount", { count: changedItems.length })}
              action={
                isOnline ? { label: t("markSeen"), onPress: () => markChangesSeen(changedItems) } : undefined
              }
            />
          )}
          {items.length > 0 && <RemindersNotice />}
        </View>
      }
      placeholder={
        <AgendaPlaceholder query={agenda}>
          <EmptyState
            icon="calendar-outline"
            title={t("empty")}
            action={{ label: t("openMap"), icon: "map-outline", onPress: () => router.navigate("/") }}
          />
        </AgendaPlaceholder>
      }
    />
  );
}

const useStyles = createStyles(() => ({ notices: { gap: spacing.sm } }));
