import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/providers/ServicesProvider";
import { reconcileReminders } from "@/services/notifications/reconcileReminders";
import { useSettingsStore } from "@/stores/settingsStore";
import type { AgendaItem } from "@/utilities/agenda/agendaItem";
import { planReminders } from "@/utilities/reminders/planReminders";

import { useNotificationPermission } from "./useNotificationPermission";

/** Keeps the device's reminders equal to the agenda. While `items` is undefined they are left as they are. */
export function useReminderSync(items: AgendaItem[] | undefined): void {
  const { notifications } = useServices();
  const leadMinutes = useSettingsStore((settings) => settings.reminderLeadMin);
  const permission = useNotificationPermission();
  const { mutate: syncReminders } = useMutation({
    mutationFn: (input: { items: AgendaItem[]; leadMinutes: number }) =>
      reconcileReminders(notifications, planReminders(input.items, input.leadMinutes, new Date())),
    // One at a time, so that an older plan never finishes after a newer one.
    scope: { id: "reminders" },
    retry: 1,
    meta: { hasOwnErrorDisplay: true }
  });

  useEffect(() => {
    if (!items || !permission) return;
    const input = { items: permission === "granted" ? items : [], leadMinutes };
    syncReminders(input);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) syncReminders(input);
    });
  }, [items, leadMinutes, permission, syncReminders]);
}
