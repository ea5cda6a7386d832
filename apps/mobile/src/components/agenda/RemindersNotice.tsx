import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useNotificationPermission } from "@/hooks/reminders/useNotificationPermission";
import { useShowPermissionPrompt } from "@/hooks/reminders/useRequestReminderPermission";
import { useServices } from "@/providers/ServicesProvider";
import { useRemindersStore } from "@/stores/remindersStore";

/** Says why reminders will not arrive, or may arrive late. Renders nothing when they work. */
export function RemindersNotice() {
  const { t } = useTranslation("agenda", { keyPrefix: "reminders" });
  const { openPermissionSettings, openExactAlarmSettings } = useServices().notifications;
  const permission = useNotificationPermission();
  const showPermissionPrompt = useShowPermissionPrompt();
  const hasOpenedExactAlarmSettings = useRemindersStore((state) => state.hasOpenedExactAlarmSettings);

  if (permission === "unsupported") return <Notice icon="phone-portrait-outline" message={t("onPhone")} />;
  if (permission === "denied" || permission === "undetermined") {
    const enableReminders = permission === "denied" ? openPermissionSettings : showPermissionPrompt;
    return (
      <Notice
        icon="notifications-off-outline"
        message={t("off")}
        action={{ label: t("turnOn"), onPress: () => void enableReminders() }}
      />
    );
  }
  // No API reads Android's exact alarm setting, so the notice stays until the user has opened it once.
  if (!permission || !openExactAlarmSettings || hasOpenedExactAlarmSettings) return null;
  const openSettings = () => {
    useRemindersStore.setState({ hasOpenedExactAlarmSettings: true });
    void openExactAlarmSettings();
  };
  return (
    <Notice
      icon="alarm-outline"
      message={t("inexact")}
      action={{ label: t("allowExact"), onPress: openSettings }}
    />
  );
}
