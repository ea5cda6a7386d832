/** On Android, Apple's sign-in ends on a link to the app. The auth session reads it; the router must not. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith("cochonnet://apple-sign-in") ? null : path;
}
