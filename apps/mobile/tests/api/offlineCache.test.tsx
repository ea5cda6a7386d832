import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { MAX_CACHE_CHARACTERS, selectQueriesToStore } from "@/api/offlineCache";
import { endSession } from "@/stores/sessionStore";

import { createInMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { createGame } from "../../dev/inMemoryApi/factories";
import { advanceTime, renderApp } from "../support/renderApp";

const PERSIST_DELAY_MS = 3_000;

async function visitOnline(url, game = createGame({ role: "joined" })) {
  const app = await renderApp({ url, isSignedIn: true, api: createInMemoryApi({ games: [game] }) });
  await advanceTime(PERSIST_DELAY_MS);
  return app;
}

function restartOffline(app, url) {
  app.unmount();
  app.api.setReachable(false);
  return renderApp({ url, api: app.api });
}

describe("after a cold start with no network", () => {
  it("shows the agenda under the Offline banner", async () => {
    await restartOffline(await visitOnline("/agenda"), "/agenda");

    expect(await screen.findByText("Place Sathonay")).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  it("opens an agenda item whose detail was never visited", async () => {
    await restartOffline(await visitOnline("/agenda"), "/agenda");

    fireEvent.press(await screen.findByText("Place Sathonay"));

    expect(await screen.findByText("Karim")).toBeOnTheScreen();
  });

  it("shows a game that was opened before, with Join disabled", async () => {
    await restartOffline(await visitOnline("/game/game-1", createGame()), "/game/game-1");

    expect(await screen.findByRole("button", { name: "Join this game" })).toBeDisabled();
  });

  it("still has the agenda at the second offline start", async () => {
    const offlineApp = await restartOffline(await visitOnline("/agenda"), "/agenda");
    await advanceTime(PERSIST_DELAY_MS);

    await restartOffline(offlineApp, "/agenda");

    expect(await screen.findByText("Place Sathonay")).toBeOnTheScreen();
  });

  it("refreshes when the server is back, without a restart", async () => {
    const { api } = await restartOffline(await visitOnline("/agenda"), "/agenda");
    api.state.games = [createGame({ role: "joined", pitchName: "Clos Jouve" })];

    act(() => api.setReachable(true));

    expect(await screen.findByText("Clos Jouve")).toBeOnTheScreen();
  });
});

it("drops the account's data from storage at sign-out", async () => {
  await visitOnline("/agenda");

  await act(endSession);
  await advanceTime(PERSIST_DELAY_MS);

  expect(await AsyncStorage.getItem("cochonnet.offlineCache")).not.toContain("Karim");
});

it("starts normally when the stored cache is corrupt", async () => {
  await AsyncStorage.setItem("cochonnet.offlineCache", "{not json");
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  await visitOnline("/agenda");

  expect(screen.getByText("Place Sathonay")).toBeOnTheScreen();
});

it("keeps the account's data, then the newest results, when not everything fits", () => {
  const data = "x".repeat(MAX_CACHE_CHARACTERS * 0.4);
  const createQuery = (name, dataUpdatedAt) => ({ queryKey: [name], state: { data, dataUpdatedAt } });

  const stored = selectQueriesToStore([
    createQuery("account", 1),
    createQuery("older", 2),
    createQuery("newer", 3)
  ]);

  expect(stored.map(({ queryKey }) => queryKey[0])).toEqual(["account", "newer"]);
});
