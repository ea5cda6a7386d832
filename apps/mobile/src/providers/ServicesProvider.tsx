import { router } from "expo-router";
import { createContext, use, useMemo, type PropsWithChildren } from "react";

import { createApi, type Api } from "@/api/client";
import type { Services } from "@/services/types";
import { endSession, getSessionToken } from "@/stores/sessionStore";

const ServicesContext = createContext<(Services & { api: Api }) | null>(null);

function handleUnauthorized(): void {
  void endSession();
  router.navigate("/sign-in");
}

export function ServicesProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  const value = useMemo(
    () => ({
      ...services,
      api: createApi({ ...services, getToken: getSessionToken, onUnauthorized: handleUnauthorized })
    }),
    [services]
  );
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useServices(): Services & { api: Api } {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesProvider");
  return services;
}

export function useApi(): Api {
  return useServices().api;
}
