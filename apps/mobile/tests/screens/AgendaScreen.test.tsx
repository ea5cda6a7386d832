import { act, fireEvent, screen } from "@testing-library/react-native";

import { createInMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { defineRoute } from "../../dev/inMemoryApi/defineRoute";
import { createGame, createTournament } from "../../dev/inMemoryApi/factories";
import { createFakeNotifications } from "../../dev/notifications/createFakeNotifications";
import { advanceTime, renderApp } from "../support/renderApp";

function renderAgenda(state = {}, options = {}) {
  return renderApp({ url: "/agenda", isSignedIn: true, api: createInMemoryApi(state), ...options });
}

const joinedGame = createGame({ role: "joined" });
const pastGame = createGame({
  role: "joined",
  pitchName: "Clos Jouve",
  startAt: "2027-05-31T16:00:00Z",
  status: "past"
});

it("asks a visitor to sign in", async () => {
  await renderApp({ url: "/agenda" });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("points to the map when nothing is planned", async () => {
  await renderAgenda();

  expect(await screen.findByText("Nothing planned yet — find a game on the map.")).toBeOnTheScreen();
});

it("groups items under their day, in chronological order", async () => {
  await renderAgenda({ games: [joinedGame], tournaments: [createTournament({ role: "following" })] });
  await screen.findByText("Place Sathonay");

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

  expect(headings).toEqual(["Agenda", "Today", "Saturday 12 June"]);
});

it.each([
  [{ role: "organizing" }, "Organizing"],
  [{ role: "joined" }, "Joined"],
  [{ role: "waiting", waitlistPosition: 2 }, "No. 2 in line"],
  [{ role: "joined", status: "cancelled" }, "Cancelled"]
])("labels a game with %j as %s", async (fields, expectedLabel) => {
  await renderAgenda({ games: [createGame(fields)] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it("does not repeat the pitch's name in its address", async () => {
  await renderAgenda({ games: [joinedGame] });

  expect(await screen.findByText("Doubles · Lyon")).toBeOnTheScreen();
});

it("keeps past items behind the Past toggle", async () => {
  await renderAgenda({ games: [pastGame] });
  await screen.findByText(/Nothing planned/);

  fireEvent.press(screen.getByRole("radio", { name: "Past" }));

  expect(await screen.findByText("Clos Jouve")).toBeOnTheScreen();
});

it("loads the next page of past items at the end of the list", async () => {
  const { api } = await renderAgenda();
  const createItem = (game) => ({ kind: "game", role: "joined", unseenChanges: [], game });
  const pages = {
    null: { items: [createItem(pastGame)], nextCursor: "second" },
    second: { items: [createItem({ ...pastGame, id: "older", pitchName: "Gerland" })], nextCursor: null }
  };
  await screen.findByText(/Nothing planned/);
  api.overrideRoute(defineRoute("get", "/me/agenda", ({ query }) => pages[query.get("cursor")]));
  fireEvent.press(screen.getByRole("radio", { name: "Past" }));

  fireEvent(await screen.findByText("Clos Jouve"), "endReached");

  expect(await screen.findByText("Gerland")).toBeOnTheScreen();
});

it("moves an item to Past when it starts while offline", async () => {
  const { api } = await renderAgenda({ games: [{ ...joinedGame, startAt: "2027-06-01T13:01:00Z" }] });
  await screen.findByText("Place Sathonay");
  act(() => api.setReachable(false));
  await advanceTime(120_000);

  fireEvent.press(screen.getByRole("radio", { name: "Past" }));

  expect(await screen.findByText("Place Sathonay")).toBeOnTheScreen();
});

it.each([
  ["time_changed", "New time"],
  ["pitch_changed", "New pitch"],
  ["promoted", "You got a seat"]
])("marks an unseen %s", async (change, expectedMark) => {
  await renderAgenda({ games: [joinedGame], unseenChanges: { "game-1": [change] } });

  expect(await screen.findByText(expectedMark)).toBeOnTheScreen();
});

it("drops the marks once they are acknowledged", async () => {
  await renderAgenda({ games: [joinedGame], unseenChanges: { "game-1": ["time_changed"] } });

  fireEvent.press(await screen.findByRole("button", { name: "Got it" }));
  await advanceTime(100);

  expect(screen.queryByText("New time")).not.toBeOnTheScreen();
});

it("flags the Agenda tab while a change is unseen", async () => {
  await renderAgenda({ games: [joinedGame], unseenChanges: { "game-1": ["cancelled"] } }, { url: "/places" });

  expect(await screen.findByRole("tab", { name: "Agenda, with changes" })).toBeOnTheScreen();
});

it.each([
  ["denied", /Reminders are off/],
  ["unsupported", /Reminders come on the phone app/]
])("explains reminders when the permission is %s", async (permission, expectedText) => {
  const notifications = createFakeNotifications({ permission });

  await renderAgenda({ games: [joinedGame] }, { services: { notifications } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("offers Android's exact alarm setting", async () => {
  const notifications = { ...createFakeNotifications(), openExactAlarmSettings: jest.fn() };
  await renderAgenda({ games: [joinedGame] }, { services: { notifications } });

  fireEvent.press(await screen.findByRole("button", { name: "Open the setting" }));

  expect(notifications.openExactAlarmSettings).toHaveBeenCalled();
});

it("offers Retry when the agenda fails to load", async () => {
  const api = createInMemoryApi();
  api.refuse("get", "/me/agenda", { status: 429, code: "rate_limited" });

  await renderAgenda({}, { api });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
