import { z } from "zod";

import type { AdSource } from "./types";

export const httpsUrlSchema = z.url({ protocol: /^https$/ });

const adFeedSchema = z.object({
  ads: z.array(
    z.object({
      title: z.string().min(1),
      body: z.string(),
      url: httpsUrlSchema,
      imageUrl: httpsUrlSchema.optional()
    })
  )
});

/** Reads the operator's ad feed, which lists its best ad first. Without `feedUrl` there is no ad. */
export function createFeedAdSource(feedUrl: string | undefined): AdSource {
  return {
    async fetchAd({ language, signal }) {
      if (!feedUrl) return null;
      const response = await fetch(feedUrl, { headers: { "Accept-Language": language }, signal });
      if (!response.ok) throw new Error(`Ad feed responded with status=${response.status}`);
      return adFeedSchema.parse(await response.json()).ads[0] ?? null;
    }
  };
}
