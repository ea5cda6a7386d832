export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 } as const;

export function normalizeDisplayName(typedName: string): string {
  return typedName.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Counts code points, as the server does. */
export function isValidDisplayName(displayName: string): boolean {
  const characterCount = [...displayName].length;
  return characterCount >= DISPLAY_NAME_LENGTH.min && characterCount <= DISPLAY_NAME_LENGTH.max;
}
