import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { pressButton } from "../../support/controls";
import { renderForm, typeText } from "../../support/forms";

const DISCARD_TITLE = "Discard what you entered?";

async function openFormOverAgenda(path = "/post-game") {
  await renderForm("/agenda");
  act(() => router.push(path));
}

it.each(["/post-game", "/announce-tournament", "/import-season"])(
  "closes %s at once when it is empty",
  async (path) => {
    await openFormOverAgenda(path);

    await pressButton("Close");

    expect(screen).toHavePathname("/agenda");
  }
);

it.each([
  ["/post-game", "Notes (optional)"],
  ["/announce-tournament", "Name"],
  ["/import-season", "Club (optional)"]
])("asks before the X discards %s", async (path, label) => {
  await openFormOverAgenda(path);
  await typeText(label, "La Boule");

  await pressButton("Close");

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

it("asks when the back button or a swipe pops the screen", async () => {
  await openFormOverAgenda();
  await typeText("Notes (optional)", "La Boule");

  act(() => router.back());

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  expect(screen).toHavePathname("/post-game");
});

it("keeps the text after Keep editing", async () => {
  await openFormOverAgenda();
  await typeText("Notes (optional)", "La Boule");
  await pressButton("Close");

  await pressButton("Keep editing");

  expect(screen.getByDisplayValue("La Boule")).toBeOnTheScreen();
});

it("leaves after Discard", async () => {
  await openFormOverAgenda();
  await typeText("Notes (optional)", "La Boule");
  await pressButton("Close");

  await pressButton("Discard");

  expect(screen).toHavePathname("/agenda");
});
