import { screen } from "expo-router/testing-library";

import { createInMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { pressButton } from "../support/controls";
import { renderApp } from "../support/renderApp";

function renderBlockedKarim() {
  const api = createInMemoryApi({ blockedUsers: [{ id: "user-karim", displayName: "Karim" }] });
  return renderApp({ url: "/blocked-players", api, isSignedIn: true });
}

it("lists the blocked players", async () => {
  await renderBlockedKarim();

  expect(await screen.findByText("Karim")).toBeOnTheScreen();
});

it("shows the empty state after the last unblock", async () => {
  await renderBlockedKarim();

  await pressButton("Unblock");

  expect(await screen.findByText("You have blocked nobody")).toBeOnTheScreen();
});

it("leads a visitor to Sign-in", async () => {
  await renderApp({ url: "/blocked-players" });

  await pressButton("Sign in");

  expect(screen).toHavePathname("/sign-in");
});
