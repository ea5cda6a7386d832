import { useQuery } from "@tanstack/react-query";

import { getResponseData } from "@/api/client";
import { accountKeys } from "@/api/queryKeys";
import { getFormatLocale } from "@/i18n/locale";
import { useServices } from "@/providers/ServicesProvider";
import { useSessionUser } from "@/stores/sessionStore";

import { useNotificationPermission } from "./useNotificationPermission";

const REFRESH_INTERVAL_MS = 60 * 60_000;

/** Gives the server this device's push token. As a query it is retried on reconnection, and follows a new token. */
export function usePushRegistration(): void {
  const { api, notifications } = useServices();
  const isSignedIn = useSessionUser() !== null;
  const permission = useNotificationPermission();
  const locale = getFormatLocale();
  useQuery({
    queryKey: [...accountKeys.pushRegistration, locale],
    queryFn: async () => {
      const registration = await notifications.getPushRegistration();
      if (registration)
        await getResponseData(api.client.POST("/devices", { body: { ...registration, locale } }));
      return registration;
    },
    enabled: isSignedIn && permission === "granted",
    staleTime: REFRESH_INTERVAL_MS
  });
}
