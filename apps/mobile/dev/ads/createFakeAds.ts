import type { Ad, AdsService } from "@/services/ads/types";

const ENGLISH_AD: Ad = {
  title: "Boules forged in the Loire",
  body: "Your name engraved for free",
  url: "https://boules.example/"
};
const FRENCH_AD: Ad = {
  ...ENGLISH_AD,
  title: "Boules forgées dans la Loire",
  body: "Gravure de votre nom offerte"
};

/** Invented advertisers, apps and partners, on domains that are reserved for examples. */
export function createFakeAds(): AdsService {
  return {
    source: { fetchAd: async ({ language }) => (language === "fr" ? FRENCH_AD : ENGLISH_AD) },
    makerApps: [
      {
        name: "Treize",
        tagline: { en: "Keep the score, end by end", fr: "Comptez les points, mène par mène" },
        url: "https://treize.example/"
      }
    ],
    partners: [
      { name: "Régie du Midi", privacyPolicyUrl: "https://regie-du-midi.example/privacy" },
      { name: "Platane Media", privacyPolicyUrl: "https://platane-media.example/privacy" }
    ]
  };
}
