export interface Ad {
  title: string;
  body: string;
  url: string;
  imageUrl?: string;
}

/** Everything that an ad source learns from the app. It never holds a position or an account. */
export interface AdRequest {
  language: string;
  signal: AbortSignal;
}

export interface AdSource {
  /** Resolves to null when no ad is available. Callers must hold the user's consent. */
  fetchAd: (request: AdRequest) => Promise<Ad | null>;
}

/** Another app by the same maker. It has no image, so that showing it makes no network request. */
export interface MakerApp {
  name: string;
  tagline: { en: string; fr: string };
  url: string;
}

export interface AdPartner {
  name: string;
  privacyPolicyUrl: string;
}

export interface AdsService {
  source: AdSource;
  makerApps: MakerApp[];
  partners: AdPartner[];
}
