import { z } from "zod";

import { createFeedAdSource, httpsUrlSchema } from "./createFeedAdSource";
import type { AdsService } from "./types";

const makerAppsSchema = z.array(
  z.object({ name: z.string(), tagline: z.object({ en: z.string(), fr: z.string() }), url: httpsUrlSchema })
);
const partnersSchema = z.array(z.object({ name: z.string(), privacyPolicyUrl: httpsUrlSchema }));

export function createConfiguredAds(): AdsService {
  return {
    source: createFeedAdSource(process.env.EXPO_PUBLIC_AD_FEED_URL),
    makerApps: makerAppsSchema.parse(JSON.parse(process.env.EXPO_PUBLIC_MAKER_APPS || "[]")),
    partners: partnersSchema.parse(JSON.parse(process.env.EXPO_PUBLIC_AD_PARTNERS || "[]"))
  };
}
