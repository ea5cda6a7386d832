import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui";

/** A dead end whose only action is the map. */
export function BackToMapState(props: Omit<ComponentProps<typeof EmptyState>, "action">) {
  const { t } = useTranslation("account");
  return (
    <EmptyState
      {...props}
      action={{ label: t("backToMap"), icon: "map-outline", onPress: () => router.dismissTo("/") }}
    />
  );
}
