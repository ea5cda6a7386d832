import * as v from "valibot";

import { tokenStorage } from "@/services/session/tokenStorage";

import { createDeviceStore } from "./createDeviceStore";

const sessionUserSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  provider: v.picklist(["apple", "google"]),
  needsDisplayName: v.boolean()
});

export type SessionUser = v.InferOutput<typeof sessionUserSchema>;

/** Holds the user, so that an offline start knows who is signed in. The token is in `tokenStorage`. */
const useSessionStore = createDeviceStore({
  name: "session",
  version: 1,
  schema: v.object({ user: v.fallback(v.nullable(sessionUserSchema), null) })
});

let sessionToken: string | null = null;

export function useSessionUser(): SessionUser | null {
  return useSessionStore((session) => session.user);
}

export function getSessionUser(): SessionUser | null {
  return useSessionStore.getState().user;
}

export function getSessionToken(): string | null {
  return sessionToken;
}

export function subscribeToUserChange(listener: () => void): () => void {
  return useSessionStore.subscribe((session, previousSession) => {
    if (session.user?.id !== previousSession.user?.id) listener();
  });
}

export async function startSession(token: string, user: SessionUser): Promise<void> {
  await tokenStorage.write(token);
  sessionToken = token;
  useSessionStore.setState({ user });
}

export function updateSessionUser(user: SessionUser): void {
  useSessionStore.setState({ user });
}

export async function endSession(): Promise<void> {
  sessionToken = null;
  useSessionStore.setState({ user: null });
  await tokenStorage.remove();
}

/** A token without a user is dropped, because the iOS keychain outlives an uninstall. */
export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  // An unreadable keychain entry, such as one restored from another device's backup, means signed out.
  sessionToken = await tokenStorage.read().catch(() => null);
  const hasToken = sessionToken !== null;
  const hasUser = getSessionUser() !== null;
  if (hasToken !== hasUser) await endSession();
}
