import { screen } from "expo-router/testing-library";

import { pressButton } from "../support/controls";
import { renderApp } from "../support/renderApp";

function CrashingButtons(): never {
  throw new Error("Render failed");
}

it("NotFoundScreen leads to the map", async () => {
  await renderApp({ url: "/no/such/page" });

  await pressButton("Back to the map");

  expect(await screen.findByRole("tab", { name: "Map", selected: true })).toBeOnTheScreen();
});

it("ErrorBoundary leads from a crashed screen to the map", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp({ url: "/sign-in", services: { SignInButtons: CrashingButtons } });

  await pressButton("Back to the map");

  expect(await screen.findByRole("tab", { name: "Map", selected: true })).toBeOnTheScreen();
});
