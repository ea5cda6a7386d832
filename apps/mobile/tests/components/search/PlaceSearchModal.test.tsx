import { act, fireEvent, screen } from "@testing-library/react-native";

import { addRecentSearch } from "@/stores/recentSearchesStore";

import { createInMemoryApi } from "../../../dev/inMemoryApi/createInMemoryApi";
import { createPlace } from "../../../dev/inMemoryApi/factories";
import { advanceTime, renderApp } from "../../support/renderApp";

const homonyms = [
  createPlace({ name: "Valence", address: "Valence" }),
  createPlace({ name: "Valence", address: "Valence", region: "Occitanie", lat: 44.1 })
];

async function openSearch(options = {}) {
  const app = await renderApp({ url: "/places", api: createInMemoryApi({ places: homonyms }), ...options });
  fireEvent.press(await screen.findByRole("button", { name: "Add a place" }));
  const listSearches = () => app.api.requests.filter(({ path }) => path === "/geocode");
  return { ...app, listSearches };
}

const typeText = (text) => fireEvent.changeText(screen.getByPlaceholderText("Town or pitch"), text);

it("tells homonyms apart by region and country", async () => {
  await openSearch();

  typeText("Valence");

  expect(await screen.findByText("Occitanie, France")).toBeOnTheScreen();
});

it("sends one request for a burst of typing", async () => {
  const { listSearches } = await openSearch();
  typeText("Va");
  await advanceTime(1_000);

  typeText("Val");
  typeText("Vale");
  typeText("Valen");
  await advanceTime(1_000);

  expect(listSearches().map(({ query }) => query.get("q"))).toEqual(["Va", "Valen"]);
});

it("searches without the session token", async () => {
  const { listSearches } = await openSearch({ isSignedIn: true });

  typeText("Valence");
  await advanceTime(1_000);

  expect(listSearches()[0].headers.has("Authorization")).toBe(false);
});

it("says when nothing matches", async () => {
  await openSearch();

  typeText("Zzz");

  expect(await screen.findByText("Nothing found for “Zzz”")).toBeOnTheScreen();
});

it("says that searching waits for the connection", async () => {
  const { api } = await openSearch();
  act(() => api.setReachable(false));

  typeText("Valence");

  expect(await screen.findByText(/The search resumes/)).toBeOnTheScreen();
});

it("offers a recent choice once, before anything is typed", async () => {
  await openSearch({ arrangeStores: () => [createPlace(), createPlace()].forEach(addRecentSearch) });

  expect(screen.getAllByRole("button", { name: /Lyon/ })).toHaveLength(1);
});
