import { useMutation } from "@tanstack/react-query";

import { getResponseData } from "@/api/client";
import { useApi } from "@/providers/ServicesProvider";
import type { SignInCredential } from "@/services/signIn/types";
import { endSession, getSessionToken, startSession, updateSessionUser } from "@/stores/sessionStore";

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
    mutationFn: () => {
      // With `api.client`, the 401 of an expired token would open Sign-in.
      const headers = { Authorization: `Bearer ${getSessionToken()}` };
      return getResponseData(api.anonymousClient.DELETE("/auth/session", { headers }));
    },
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
