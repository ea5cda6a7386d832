import { screen } from "expo-router/testing-library";

import { useSettingsStore } from "@/stores/settingsStore";

import { pressButton } from "../../support/controls";
import { renderApp } from "../../support/renderApp";

const FIRST_CARD_TITLE = "Find a game, wherever you are";

async function renderFirstLaunch({ url = "/", isLocationGranted = true } = {}) {
  const location = {
    requestPermission: jest.fn(async () => isLocationGranted),
    getPosition: async () => null
  };
  await renderApp({ url, settings: { hasSeenWelcome: false }, services: { location } });
  return location;
}

describe("Welcome", () => {
  it("opens on the first card", async () => {
    await renderFirstLaunch();

    expect(await screen.findByText(FIRST_CARD_TITLE)).toBeOnTheScreen();
  });

  it("asks for consent after the third card, and names the partners", async () => {
    await renderFirstLaunch();

    await pressButton("Next");
    await pressButton("Next");
    await pressButton("Next");

    expect(screen.getByText(/Our partners: Régie du Midi, Platane Media/)).toBeOnTheScreen();
    expect(useSettingsStore.getState().adConsent).toBe("unknown");
  });

  it.each([
    ["Accept", "granted"],
    ["Decline", "declined"]
  ])("stores %s as %s", async (buttonName, expected) => {
    await renderFirstLaunch();
    await pressButton("Skip");

    await pressButton(buttonName);

    expect(useSettingsStore.getState().adConsent).toBe(expected);
  });

  it.each([true, false])(
    "leads to the map when the location prompt resolves to %s",
    async (isLocationGranted) => {
      const location = await renderFirstLaunch({ isLocationGranted });
      await pressButton("Skip");
      await pressButton("Decline");

      await pressButton(/Use my location|Continue/);

      expect(await screen.findByRole("tab", { name: "Map", selected: true })).toBeOnTheScreen();
      expect(location.requestPermission).toHaveBeenCalledTimes(1);
    }
  );

  it("stays out of the way of a launch from a link", async () => {
    await renderFirstLaunch({ url: "/privacy" });

    await pressButton("Back");

    expect(await screen.findByRole("tab", { name: "Map", selected: true })).toBeOnTheScreen();
    expect(useSettingsStore.getState().hasSeenWelcome).toBe(false);
  });
});
