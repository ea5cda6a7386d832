import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";

import { createQueryClient } from "@/api/createQueryClient";
import { createPersistOptions } from "@/api/offlineCache";
import { accountKeys, gameKeys, mapKeys, tournamentKeys } from "@/api/queryKeys";
import { getSessionUser, subscribeToUserChange } from "@/stores/sessionStore";

import { useServices } from "./ServicesProvider";

/** Details say what the viewer is to an item, so they follow the user too. */
function refreshUserData(queryClient: QueryClient): void {
  const isSignedIn = getSessionUser() !== null;
  queryClient.removeQueries({ queryKey: accountKeys.all });
  void queryClient.invalidateQueries({ queryKey: mapKeys.all });
  for (const queryKey of [gameKeys.all, tournamentKeys.all]) {
    void (isSignedIn ? queryClient.invalidateQueries({ queryKey }) : queryClient.resetQueries({ queryKey }));
  }
}

export function QueryProvider({ children }: PropsWithChildren) {
  const { connectivity } = useServices();
  const [queryClient] = useState(() => createQueryClient(connectivity));
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => onlineManager.setEventListener(connectivity.subscribe), [connectivity]);
  useEffect(() => subscribeToUserChange(() => refreshUserData(queryClient)), [queryClient]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") connectivity.recheck();
    });
    return () => subscription.remove();
  }, [connectivity]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
