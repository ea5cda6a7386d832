import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PastAgenda } from "@/components/agenda/PastAgenda";
import { UpcomingAgenda } from "@/components/agenda/UpcomingAgenda";
import { EmptyState, OfflineBanner, Screen, SegmentedControl } from "@/components/ui";
import { useSessionUser } from "@/stores/sessionStore";
import { createStyles, layout, spacing } from "@/theme";

const PERIODS = ["upcoming", "past"] as const;

export function AgendaScreen() {
  const { t } = useTranslation(["agenda", "common"]);
  const styles = useStyles();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("upcoming");

  if (!useSessionUser()) {
    return (
      <Screen title={t("title")}>
        <OfflineBanner />
        <EmptyState
          icon="calendar-outline"
          title={t("signedOutTitle")}
          message={t("signedOutMessage")}
          action={{ label: t("common:actions.signIn"), onPress: () => router.navigate("/sign-in") }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t("title")} isScrollable={false}>
      <View style={styles.controls}>
        <OfflineBanner />
        <SegmentedControl
          label={t("periodLabel")}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      {period === "upcoming" ? <UpcomingAgenda /> : <PastAgenda />}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  controls: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingBottom: spacing.md }
}));
