import { focusManager } from "@tanstack/react-query";
import { act, screen } from "expo-router/testing-library";

import { createGame } from "../../../dev/inMemoryApi/factories";
import { advanceTime } from "../../support/renderApp";
import { CAMILLE, renderGame } from "./renderGame";

async function acceptLatestSocket(api) {
  const socket = api.sockets.at(-1);
  await act(async () => {
    socket.emitOpen();
    socket.emitMessage({ type: "subscribed" });
  });
  return socket;
}

async function renderConnectedGame() {
  const { api } = await renderGame();
  await screen.findByText("2/4");
  return { api, socket: await acceptLatestSocket(api) };
}

afterEach(() => act(async () => focusManager.setFocused(undefined)));

it("subscribes to the open game", async () => {
  const { socket } = await renderConnectedGame();

  expect(socket.sentMessages.at(-1)).toMatchObject({ gameIds: ["game-1"] });
});

it("shows a change when its event arrives", async () => {
  const { api, socket } = await renderConnectedGame();
  api.state.games = [createGame({ players: [CAMILLE] })];

  await act(async () => socket.emitMessage({ type: "game", id: "game-1", cells: ["u05kq"] }));

  expect(await screen.findByText("1/4")).toBeOnTheScreen();
});

it("replaces a game that a moderator hides with the not-found state", async () => {
  const { api, socket } = await renderConnectedGame();
  api.state.games = [];

  await act(async () => socket.emitMessage({ type: "game", id: "game-1", cells: ["u05kq"] }));

  expect(await screen.findByText("This game is not available")).toBeOnTheScreen();
});

it("refetches after a reconnection", async () => {
  const { api, socket } = await renderConnectedGame();
  await act(async () => socket.close());
  api.state.games = [createGame({ players: [CAMILLE] })];

  await advanceTime(1_250);
  await acceptLatestSocket(api);

  expect(await screen.findByText("1/4")).toBeOnTheScreen();
});

it("keeps the socket closed in the background", async () => {
  const { api, socket } = await renderConnectedGame();

  await act(async () => focusManager.setFocused(false));
  await advanceTime(60_000);

  expect(socket.readyState).toBe(3);
  expect(api.sockets.at(-1)).toBe(socket);
});
