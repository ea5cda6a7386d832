export const sharing = {
  title: { game: "Share this game", tournament: "Share this tournament" },
  whatsApp: "WhatsApp",
  textMessage: "Text message",
  copyLink: "Copy link",
  otherApps: "Other apps",
  linkCopied: "Link copied",
  linkHint: "The link also opens without the app.",
  headline: { game: "Pétanque game", tournament: "Pétanque tournament", cancelled: "Cancelled" }
};
