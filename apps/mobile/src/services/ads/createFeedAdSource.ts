import * as v from "valibot";

import type { AdSource } from "./types";

export const httpsUrlSchema = v.pipe(v.string(), v.url(), v.startsWith("https://"));

const adFeedSchema = v.object({
  ads: v.array(
    v.object({
      title: v.pipe(v.string(), v.nonEmpty()),
      body: v.string(),
      url: httpsUrlSchema,
      imageUrl: v.optional(httpsUrlSchema)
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
      return v.parse(adFeedSchema, await response.json()).ads[0] ?? null;
    }
  };
}
