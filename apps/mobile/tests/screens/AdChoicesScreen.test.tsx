import { fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { createFakeAds } from "../../dev/ads/createFakeAds";
import { renderApp } from "../support/renderApp";

describe("AdChoicesScreen", () => {
  it("is off before the user has answered", async () => {
    await renderApp({ url: "/ad-choices" });

    expect(await screen.findByRole("switch", { name: "Personalized ads" })).not.toBeChecked();
    expect(screen.getByText("You have not chosen yet, so they are off.")).toBeOnTheScreen();
  });

  it.each([
    ["unknown", "Accepted · 1 June 2027"],
    ["declined", "Accepted · 1 June 2027"],
    ["granted", "Declined · 1 June 2027"]
  ])("changes consent from %s with one tap, and dates it", async (adConsent, expectedStatus) => {
    await renderApp({ url: "/ad-choices", settings: { adConsent } });

    fireEvent.press(await screen.findByRole("switch", { name: "Personalized ads" }));

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it("links to each partner's policy", async () => {
    await renderApp({ url: "/ad-choices" });

    fireEvent.press(await screen.findByText("Platane Media"));

    expect(Linking.openURL).toHaveBeenCalledWith("https://platane-media.example/privacy");
  });

  it("says when there is no partner", async () => {
    await renderApp({ url: "/ad-choices", services: { ads: { ...createFakeAds(), partners: [] } } });

    expect(await screen.findByText(/We have no ad partner/)).toBeOnTheScreen();
  });
});
