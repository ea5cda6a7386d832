import type { Language } from "@/i18n/locale";

const CONFIRMATION_WORDS: Record<Language, string[]> = { en: ["DELETE"], fr: ["SUPPRIMER", "DELETE"] };

/** Ignores letter case and the space that a keyboard's suggestion appends. */
export function isDeleteConfirmation(typedText: string, language: Language): boolean {
  return CONFIRMATION_WORDS[language].includes(typedText.trim().toUpperCase());
}
