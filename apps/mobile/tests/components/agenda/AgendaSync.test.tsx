import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { endSession } from "@/stores/sessionStore";
import { updateSettings } from "@/stores/settingsStore";

import { createInMemoryApi } from "../../../dev/inMemoryApi/createInMemoryApi";
import { createGame } from "../../../dev/inMemoryApi/factories";
import { createFakeNotifications } from "../../../dev/notifications/createFakeNotifications";
import { advanceTime, renderApp } from "../../support/renderApp";

const SETTLE_MS = 100;

async function renderWithGame({ role = "joined", url = "/agenda", permission = "granted" } = {}) {
  const notifications = createFakeNotifications({ permission });
  const api = createInMemoryApi({ games: [createGame({ role })] });
  const app = await renderApp({ url, api, isSignedIn: true, services: { notifications } });
  await advanceTime(SETTLE_MS);
  const listFireTimes = () =>
    [...notifications.scheduledReminders.values()].map(({ fireAt }) => new Date(fireAt).toISOString());
  return { ...app, notifications, listFireTimes };
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime(SETTLE_MS);
}

it("acceptance 7: the reminder is set 60 minutes before the start, and stays set offline", async () => {
  const { api, listFireTimes } = await renderWithGame({ role: null, url: "/game/game-1" });
  api.refuse("get", "/me/agenda", { status: 503, code: "service_unavailable" });

  fireEvent.press(await screen.findByRole("button", { name: "Join this game" }));
  await advanceTime(SETTLE_MS);
  act(() => api.setReachable(false));
  await returnToForeground();

  expect(listFireTimes()).toEqual(["2027-06-01T15:00:00.000Z"]);
});

it("moves the reminder when the lead time changes", async () => {
  const { listFireTimes } = await renderWithGame();

  act(() => updateSettings({ reminderLeadMin: 15 }));
  await advanceTime(SETTLE_MS);

  expect(listFireTimes()).toEqual(["2027-06-01T15:45:00.000Z"]);
});

it("moves the reminder of a game that was moved while the app was in the background", async () => {
  const { api, listFireTimes } = await renderWithGame();
  api.state.games = [createGame({ role: "joined", startAt: "2027-06-02T08:00:00Z" })];

  await returnToForeground();

  expect(listFireTimes()).toEqual(["2027-06-02T07:00:00.000Z"]);
});

it("removes the reminder of a game that was cancelled while the app was in the background", async () => {
  const { api, listFireTimes } = await renderWithGame();
  api.state.games = [createGame({ role: "joined", status: "cancelled" })];

  await returnToForeground();

  expect(listFireTimes()).toEqual([]);
});

it("removes the reminders at sign-out", async () => {
  const { listFireTimes } = await renderWithGame();

  await act(endSession);
  await advanceTime(SETTLE_MS);

  expect(listFireTimes()).toEqual([]);
});

it("does not ask for the permission at launch", async () => {
  const { notifications } = await renderWithGame({ permission: "undetermined" });

  expect(notifications.permissionRequestCount).toBe(0);
});

it("schedules the reminder once the permission is granted at the first join", async () => {
  const { listFireTimes } = await renderWithGame({
    role: null,
    url: "/game/game-1",
    permission: "undetermined"
  });

  fireEvent.press(await screen.findByRole("button", { name: "Join this game" }));
  await advanceTime(SETTLE_MS);

  expect(listFireTimes()).toHaveLength(1);
});

it.each([
  ["/game/game-1", "/game/game-1"],
  [null, "/agenda"]
])("opens a tapped notification with the path %s on %s", async (path, expectedPathname) => {
  const { notifications, getPathname } = await renderWithGame({ url: "/places" });

  act(() => notifications.tapNotification(path));
  await advanceTime(SETTLE_MS);

  expect(getPathname()).toBe(expectedPathname);
});

it("registers the device's push token with its locale", async () => {
  const { api } = await renderWithGame();

  expect(api.requests.find(({ path }) => path === "/devices").body).toEqual({
    token: "fake-push-token",
    platform: "ios",
    locale: "en-GB"
  });
});
