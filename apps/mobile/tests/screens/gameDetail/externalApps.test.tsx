import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { setStringAsync } from "expo-clipboard";
import { screen } from "expo-router/testing-library";
import { Linking, Share } from "react-native";

import { pressButton } from "../../support/controls";
import { renderGame } from "./renderGame";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "done", id: null })),
  requestCalendarPermissionsAsync: async () => ({ granted: true })
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const LINK = "https://cochonnet.example/game/game-1";

beforeEach(() => {
  jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
});

it("opens directions to the pitch", async () => {
  await renderGame();

  await pressButton("Directions");

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining("=45.769100,4.830300"));
});

it.each([
  ["WhatsApp", /^https:\/\/wa\.me\/\?text=.*game-1$/],
  ["Text message", /^sms:.body=.*game-1$/]
])("shares by %s", async (channel, expectedUrl) => {
  await renderGame();

  await pressButton("Share");
  await pressButton(channel);

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

it("says so when no app opens a link", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found to handle Intent"));
  await renderGame();

  await pressButton("Directions");

  expect(await screen.findByText("No app on this device can open this.")).toBeOnTheScreen();
});

it("copies the link", async () => {
  await renderGame();

  await pressButton("Share");
  await pressButton(/Copy link/);

  expect(setStringAsync).toHaveBeenCalledWith(LINK);
});

it("puts the link in the message of the system share sheet", async () => {
  await renderGame();

  await pressButton("Share");
  await pressButton("Other apps");

  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(LINK) });
});

it("prefills the system's calendar dialog", async () => {
  await renderGame({ notes: "Bring water" });

  await pressButton("More options");
  await pressButton("Add to calendar");

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: "Pétanque · Place Sathonay",
    startDate: new Date("2027-06-01T16:00:00Z"),
    endDate: new Date("2027-06-01T18:00:00Z"),
    timeZone: "Europe/Paris",
    location: "Place Sathonay, Lyon",
    notes: `Bring water\n\n${LINK}`
  });
});
