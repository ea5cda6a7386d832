import { queryOptions, useMutation } from "@tanstack/react-query";

import { useApi } from "@/providers/ServicesProvider";
import type { SignInCredential } from "@/services/signIn/types";
import { endSession, getSessionUser, startSession, updateSessionUser } from "@/stores/sessionStore";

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

export function useSignIn() {
  const api = useApi();
  return useMutation({
    mutationFn: async (body: SignInCredential) => {
      const { token, user } = await getResponseData(api.anonymousClient.POST("/auth/session", { body }));
      await startSession(token, user);
    },
    meta: { hasOwnErrorDisplay: true }
  });
}

/** The device signs out even when the server cannot be reached to revoke the token. */
export function useSignOut() {
  const api = useApi();
  return useMutation({
    mutationFn: () => getResponseData(api.client.DELETE("/auth/session")),
    onSettled: endSession,
    meta: { hasOwnErrorDisplay: true }
  });
}

export function useUpdateDisplayName() {
  const api = useApi();
  return useMutation({
    mutationFn: (displayName: string) => getResponseData(api.client.PATCH("/me", { body: { displayName } })),
    onSuccess: (profile) => updateSessionUser(profile),
    meta: { hasOwnErrorDisplay: true }
  });
}

/** Ending the session drops the account's cached data and reminders. */
export function useDeleteAccount() {
  const api = useApi();
  return useMutation({
    mutationFn: () => getResponseData(api.client.DELETE("/me")),
    onSuccess: endSession
  });
}
