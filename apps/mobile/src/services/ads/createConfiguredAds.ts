import * as v from "valibot";

import { createFeedAdSource, httpsUrlSchema } from "./createFeedAdSource";
import type { AdsService } from "./types";

const makerAppsSchema = v.array(
  v.object({ name: v.string(), tagline: v.object({ en: v.string(), fr: v.string() }), url: httpsUrlSchema })
);
const partnersSchema = v.array(v.object({ name: v.string(), privacyPolicyUrl: httpsUrlSchema }));

export function createConfiguredAds(): AdsService {
  return {
    source: createFeedAdSource(process.env.EXPO_PUBLIC_AD_FEED_URL),
    makerApps: v.parse(makerAppsSchema, JSON.parse(process.env.EXPO_PUBLIC_MAKER_APPS || "[]")),
    partners: v.parse(partnersSchema, JSON.parse(process.env.EXPO_PUBLIC_AD_PARTNERS || "[]"))
  };
}
