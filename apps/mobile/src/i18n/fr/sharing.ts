import type { sharing as english } from "../en/sharing";

export const sharing: typeof english = {
  title: { game: "Partager la partie", tournament: "Partager le concours" },
  whatsApp: "WhatsApp",
  textMessage: "SMS",
  copyLink: "Copier le lien",
  otherApps: "Autres applications",
  linkCopied: "Lien copié",
  linkHint: "Le lien s’ouvre aussi sans l’application.",
  headline: { game: "Partie de pétanque", tournament: "Concours de pétanque", cancelled: "Annulation" }
};
