import { createConfiguredAds } from "@/services/ads/createConfiguredAds";

const AD = { title: "Boules", body: "Forged steel", url: "https://boules.example/" };
const REQUEST = { language: "fr", signal: new AbortController().signal };
const fetchSpy = jest.spyOn(globalThis, "fetch");

function answerWith(body, status = 200) {
  fetchSpy.mockResolvedValue(new Response(JSON.stringify(body), { status }));
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_AD_FEED_URL = "https://ads.example/feed";
  process.env.EXPO_PUBLIC_AD_PARTNERS = "";
  answerWith({ ads: [AD] });
});

describe("createConfiguredAds", () => {
  it("returns the feed's first ad", async () => {
    expect(await createConfiguredAds().source.fetchAd(REQUEST)).toEqual(AD);
  });

  it("sends the language and nothing else", async () => {
    await createConfiguredAds().source.fetchAd(REQUEST);

    expect(fetchSpy).toHaveBeenCalledWith("https://ads.example/feed", {
      headers: { "Accept-Language": "fr" },
      signal: REQUEST.signal
    });
  });

  it("has no ad without a feed", async () => {
    process.env.EXPO_PUBLIC_AD_FEED_URL = "";

    expect(await createConfiguredAds().source.fetchAd(REQUEST)).toBeNull();
  });

  it("has no ad when the feed is empty", async () => {
    answerWith({ ads: [] });

    expect(await createConfiguredAds().source.fetchAd(REQUEST)).toBeNull();
  });

  it.each([
    [{ ads: [AD] }, 500, "status=500"],
    [{ ads: [{ ...AD, url: "tel:0899000000" }] }, 200, "https://"]
  ])("rejects %j with status %d", async (body, status, expectedMessage) => {
    answerWith(body, status);

    await expect(createConfiguredAds().source.fetchAd(REQUEST)).rejects.toThrow(expectedMessage);
  });

  it("reads the partners from the settings", () => {
    const partners = [{ name: "Régie", privacyPolicyUrl: "https://regie.example/privacy" }];
    process.env.EXPO_PUBLIC_AD_PARTNERS = JSON.stringify(partners);

    expect(createConfiguredAds().partners).toEqual(partners);
  });
});
