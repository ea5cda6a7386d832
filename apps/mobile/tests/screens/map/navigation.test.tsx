import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, Platform } from "react-native";

import { createGame } from "../../../dev/inMemoryApi/factories";
import { createFakeNotifications } from "../../../dev/notifications/createFakeNotifications";
import { pressMapControl, renderMap, settleMap, withinResults } from "../../support/mapScreen";

const state = { games: [createGame()] };

it("opens one detail screen after a double tap on a card", async () => {
  const { getPathname } = await renderMap({ state });
  const card = withinResults().getByRole("button", { name: /Place Sathonay/ });

  act(() => {
    fireEvent.press(card);
    fireEvent.press(card);
  });
  await settleMap();
  act(() => router.back());

  expect(getPathname()).toBe("/");
});

it("opens the item of the reminder that launched the app", async () => {
  const notifications = createFakeNotifications();
  jest.spyOn(notifications, "subscribeToTaps").mockImplementation((listener) => {
    listener("/game/game-1");
    return jest.fn();
  });

  const { getPathname } = await renderMap({ state, services: { notifications } });

  expect(getPathname()).toBe("/game/game-1");
});

it("opens no second sheet when locating fails behind the filters", async () => {
  const requestPermission = () => new Promise((resolve) => setTimeout(resolve, 300, false));
  await renderMap({ services: { location: { requestPermission, getPosition: async () => null } } });
  await pressMapControl("button", "Show my position");

  await pressMapControl("button", "Filters");

  expect(screen.queryByText("Your position is not available")).toBeNull();
});

it("closes a summary with Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderMap({ state });
  const platform = jest.replaceProperty(Platform, "OS", "android");
  fireEvent.press(screen.getByTestId("map-marker"));
  platform.restore();

  act(() => void addListener.mock.lastCall[1]());

  expect(screen.queryByTestId("summary")).toBeNull();
});
