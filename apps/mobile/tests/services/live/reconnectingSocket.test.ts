import { openReconnectingSocket } from "@/services/live/reconnectingSocket";

import { FakeSocket } from "../../../dev/inMemoryApi/FakeSocket";

function openSocket() {
  const createSocket = jest.fn(() => new FakeSocket());
  const connection = openReconnectingSocket({ createSocket, onOpen() {}, onMessage() {}, onDisconnect() {} });
  return { connection, createSocket, getLatestSocket: () => createSocket.mock.results.at(-1).value };
}

/** Drops the connection and returns the time on the fake clock until the next attempt. */
function measureRetryDelayMs(socket) {
  const closedAt = Date.now();
  socket.close();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
});
afterEach(() => jest.restoreAllMocks());

it("doubles the retry delay from 1 s up to 30 s", () => {
  const { getLatestSocket } = openSocket();

  const delaysMs = Array.from({ length: 7 }, () => measureRetryDelayMs(getLatestSocket()));

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it("resets the retry delay once connected", () => {
  const { getLatestSocket } = openSocket();
  measureRetryDelayMs(getLatestSocket());

  getLatestSocket().emitOpen();

  expect(measureRetryDelayMs(getLatestSocket())).toBe(1_000);
});

it("cancels a pending retry when closed", () => {
  const { connection, createSocket, getLatestSocket } = openSocket();
  getLatestSocket().close();

  connection.close();
  jest.runAllTimers();

  expect(createSocket).toHaveBeenCalledTimes(1);
});

it("sends only while connected", () => {
  const { connection, getLatestSocket } = openSocket();

  connection.send('"before"');
  getLatestSocket().emitOpen();
  connection.send('"after"');

  expect(getLatestSocket().sentMessages).toEqual(["after"]);
});
