import { fireEvent, screen } from "expo-router/testing-library";

import { search } from "@/i18n/en/search";

import { defineRoute } from "../../../dev/inMemoryApi/defineRoute";
import { createGame } from "../../../dev/inMemoryApi/factories";
import { pressButton } from "../../support/controls";
import { KNOWN_PITCH, listRequests, renderForm, typeText } from "../../support/forms";
import { advanceTime } from "../../support/renderApp";

async function openPicker() {
  const view = await renderForm("/post-game");
  await pressButton(/Choose the pitch/);
  return view;
}

async function panMap(center, zoom = 16) {
  fireEvent(screen.getByTestId("map"), "pan", { center, zoom });
  await advanceTime(0);
}

it("posts at the point under the pin, with the nearest town as address", async () => {
  const { api } = await openPicker();
  await panMap({ lat: 45.75, lng: 4.85 });
  await typeText("Pitch name", "Parc Blandan");

  await pressButton("Use this pitch");
  await pressButton("Post game");

  expect(api.state.games).toMatchObject([
    { pitchName: "Parc Blandan", address: "Lyon", lat: 45.75, lng: 4.85 }
  ]);
});

it("reads the start time in the zone of the pitch", async () => {
  const { api } = await openPicker();
  const area = { timeZone: "Asia/Bangkok", countryCode: "TH", currency: "THB", towns: [] };
  api.overrideRoute(defineRoute("get", "/geocode/reverse", () => area));
  api.overrideRoute(
    defineRoute("post", "/games", ({ body }) => createGame({ ...body, timeZone: area.timeZone }))
  );
  await panMap({ lat: 13.73, lng: 100.54 });
  await typeText("Pitch name", "Lumphini");
  await typeText("Address", "Bangkok");
  await pressButton("Use this pitch");

  expect(screen.getByText("Local time at the pitch (UTC+7)")).toBeOnTheScreen();
  await pressButton("Post game");

  expect(listRequests(api, "POST", "/games")).toMatchObject([
    { body: { startAt: "2027-06-02T11:00:00.000Z" } }
  ]);
});

it("fills the name from the marker of a known pitch", async () => {
  await openPicker();

  await pressButton(KNOWN_PITCH.name);

  expect(screen.getByLabelText("Pitch name")).toHaveDisplayValue(KNOWN_PITCH.name);
});

it("takes a search result when the map cannot be displayed", async () => {
  const { api } = await openPicker();
  fireEvent(screen.getByTestId("map"), "error");
  await pressButton("Town, pitch or address");
  fireEvent.changeText(screen.getByPlaceholderText(search.placeholder), "clos");
  await pressButton(/Clos Jouve/);

  await pressButton("Use this pitch");
  await pressButton("Post game");

  expect(api.state.games).toMatchObject([{ lat: KNOWN_PITCH.lat, lng: KNOWN_PITCH.lng }]);
});

it("requires a name for the pitch of a game", async () => {
  await openPicker();

  await pressButton("Use this pitch");

  expect(screen.getByText(/Give the pitch a name/)).toBeOnTheScreen();
});

it("refuses a pin placed from a view of the whole country", async () => {
  await openPicker();
  await typeText("Pitch name", "Parc Blandan");
  await panMap({ lat: 45.75, lng: 4.85 }, 6);

  await pressButton("Use this pitch");

  expect(screen.getByText("Zoom in to put the pin on the pitch.")).toBeOnTheScreen();
});

it("offers the search when the location is refused", async () => {
  await openPicker();

  await pressButton("Go to my position");

  expect(screen.getByText(/Search for the pitch instead/)).toBeOnTheScreen();
});

it("asks before going back discards a typed name", async () => {
  await openPicker();
  await typeText("Pitch name", "Parc Blandan");

  await pressButton("Back");

  expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen();
});

it("looks up the area by a five-character cell and without the session token", async () => {
  const { api } = await openPicker();

  const lookups = listRequests(api, "GET", "/geocode/reverse");

  expect(lookups.map(({ query, headers }) => [query.toString(), headers.has("Authorization")])).toEqual([
    ["geohash=u05kq", false]
  ]);
});
