import { fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { setDeviceLocale } from "../support/deviceLocale";
import { renderApp } from "../support/renderApp";

describe("HelpScreen", () => {
  it("shows an answer when its question is tapped", async () => {
    await renderApp({ url: "/help" });

    fireEvent.press(
      await screen.findByRole("button", { name: "The game is full. What now?", expanded: false })
    );

    expect(screen.getByText(/Join the waitlist/)).toBeOnTheScreen();
  });

  it("writes to the contact address of the web host", async () => {
    await renderApp({ url: "/help" });

    fireEvent.press(await screen.findByText("Contact us"));

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:contact@cochonnet\.example\?/)
    );
  });
});

it("PrivacyScreen is readable in French without an account", async () => {
  setDeviceLocale("fr-FR");

  await renderApp({ url: "/privacy" });

  expect(await screen.findByText("Ce que tout le monde peut voir")).toBeOnTheScreen();
});

it.each([
  ["GeoNames", "https://www.geonames.org/"],
  ["IP Geolocation by DB-IP", "https://db-ip.com/"]
])("CreditsScreen links to %s, as its licence requires", async (name, expectedUrl) => {
  await renderApp({ url: "/credits" });

  fireEvent.press(await screen.findByText(name));

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
