import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { useUpcomingAgenda } from "@/hooks/agenda/useUpcomingAgenda";
import { createStyles, radius, spacing, touchTarget, useIsWideLayout } from "@/theme";

interface Tab {
  routeName: string;
  labelKey: "map" | "agenda" | "places" | "account";
  icon: IconName;
  selectedIcon: IconName;
}

export const tabs: Tab[] = [
  { routeName: "index", labelKey: "map", icon: "map-outline", selectedIcon: "map" },
  { routeName: "agenda", labelKey: "agenda", icon: "calendar-outline", selectedIcon: "calendar" },
  { routeName: "places", labelKey: "places", icon: "bookmark-outline", selectedIcon: "bookmark" },
  { routeName: "account", labelKey: "account", icon: "person-outline", selectedIcon: "person" }
];

/** A bottom bar, or a rail on a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const hasAgendaChanges = useUpcomingAgenda().data?.some((item) => item.unseenChanges.length > 0);
  const barStyle = isWide
    ? [styles.rail, { paddingTop: insets.top + spacing.lg }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }];
  return (
    <View role="tablist" aria-label={t("tabs.label")} style={barStyle}>
      {tabs.map(({ routeName, labelKey, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const hasBadge = routeName === "agenda" && hasAgendaChanges;
        const color = isSelected ? "accentText" : "textMuted";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={hasBadge ? t("tabs.agendaWithChanges") : undefined}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, !isWide && styles.barTab]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
              {hasBadge && <View style={styles.badge} />}
            </View>
            <Text variant="label" color={color} maxScale={1.4}>
              {t(`tabs.${labelKey}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border
  },
  rail: {
    gap: spacing.md,
    width: 88,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.border
  },
  tab: { alignItems: "center", justifyContent: "center", gap: 2, minHeight: touchTarget.primary },
  barTab: { flex: 1 },
  indicator: {
    width: 58,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill
  },
  badge: {
    position: "absolute",
    top: 0,
    right: 12,
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger
  },
  selectedIndicator: { backgroundColor: colors.accentSoft }
}));
