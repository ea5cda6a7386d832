import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking, Share } from "react-native";

import { updateSettings } from "@/stores/settingsStore";

import { createFakeAds } from "../../../dev/ads/createFakeAds";
import { advanceTime, renderApp } from "../../support/renderApp";

jest.mock("expo-sharing", () => ({ isAvailableAsync: async () => true }));

const AD = { title: "Forged boules", body: "Engraved for free", url: "https://boules.example/" };
const MAKER_APP_NAME = "Treize";
const TEN_MINUTES_MS = 600_000;

async function renderBanner(adConsent, fetchAd = async () => AD, adsOverrides = {}) {
  const source = { fetchAd: jest.fn(fetchAd) };
  const ads = { ...createFakeAds(), source, ...adsOverrides };
  await renderApp({ url: "/account", settings: { adConsent }, services: { ads } });
  await advanceTime(100);
  return source;
}

describe("AdBanner", () => {
  it.each(["unknown", "declined"])("never calls AdSource while consent is %s", async (adConsent) => {
    const source = await renderBanner(adConsent);

    await advanceTime(TEN_MINUTES_MS);

    expect(source.fetchAd).not.toHaveBeenCalled();
    expect(screen.getByText(MAKER_APP_NAME)).toBeOnTheScreen();
  });

  it("opens a partner's ad with consent", async () => {
    await renderBanner("granted");

    fireEvent.press(await screen.findByText(AD.title));

    expect(Linking.openURL).toHaveBeenCalledWith(AD.url);
  });

  it.each([
    ["has no ad", async () => null],
    ["fails", () => Promise.reject(new Error("status=500"))],
    ["does not answer", () => new Promise(() => {})]
  ])("shows the maker's app when AdSource %s", async (_description, fetchAd) => {
    await renderBanner("granted", fetchAd);

    expect(screen.getByText(MAKER_APP_NAME)).toBeOnTheScreen();
  });

  it("drops the ad and stops calling AdSource once consent is withdrawn", async () => {
    const source = await renderBanner("granted");

    act(() => updateSettings({ adConsent: "declined" }));
    await advanceTime(TEN_MINUTES_MS);

    expect(screen.queryByText(AD.title)).not.toBeOnTheScreen();
    expect(source.fetchAd).toHaveBeenCalledTimes(1);
  });

  it("offers to share Cochonnet when the maker has no other app", async () => {
    const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await renderBanner("declined", undefined, { makerApps: [] });

    fireEvent.press(screen.getByText("More players, more games"));
    await advanceTime(0);

    expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining("https://cochonnet.example") });
  });
});
