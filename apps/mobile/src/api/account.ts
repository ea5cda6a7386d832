import { queryOptions } from "@tanstack/react-query";

import { getSessionUser, updateSessionUser } from "@/stores/sessionStore";

import { getResponseData, type Api } from "./client";
import { accountKeys } from "./queryKeys";

/** A nonce lasts 15 minutes on the server; the rest is left for the provider's dialog. */
const NONCE_REFRESH_MS = 10 * 60_000;

export function createNonceQuery(api: Api) {
  return queryOptions({
    queryKey: ["signInNonce"],
    queryFn: () => getResponseData(api.anonymousClient.POST("/auth/nonce")),
    gcTime: 0,
    staleTime: NONCE_REFRESH_MS,
    refetchInterval: NONCE_REFRESH_MS
  });
}

/** Brings a display name that was changed on another device into the session. */
export function createProfileQuery(api: Api) {
  return queryOptions({
    queryKey: accountKeys.profile,
    queryFn: async ({ signal }) => {
      const profile = await getResponseData(api.client.GET("/me", { signal }));
      if (profile.id === getSessionUser()?.id) updateSessionUser(profile);
      return profile;
    }
  });
}
