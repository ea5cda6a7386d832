import { fireEvent, screen } from "expo-router/testing-library";

import { pressButton } from "../../support/controls";
import { ORGANIZED_GAME, renderGame } from "./renderGame";

it.each([
  ["More options", "Report this game", { targetType: "game", targetId: "game-1" }],
  ["Karim", "Report this player", { targetType: "user", targetId: "user-karim" }]
])("sends a report from %s", async (menuButton, reportButton, target) => {
  const { api } = await renderGame();

  await pressButton(menuButton);
  await pressButton(reportButton);
  fireEvent.press(screen.getByRole("radio", { name: "Harassment" }));
  fireEvent.changeText(screen.getByLabelText("Details (optional)"), "Insults");
  await pressButton("Send report");

  expect(api.requests).toContainEqual(
    expect.objectContaining({
      path: "/reports",
      body: { ...target, reason: "harassment", comment: "Insults" }
    })
  );
});

it("asks for the reason of a report that has none", async () => {
  await renderGame();

  await pressButton("More options");
  await pressButton("Report this game");
  await pressButton("Send report");

  expect(screen.getByText("Choose what is wrong.")).toBeOnTheScreen();
});

it("opens the report once a visitor has signed in", async () => {
  await renderGame({}, { isSignedIn: false });

  await pressButton("More options");
  await pressButton("Report this game");
  await pressButton("Continue as Fanny");

  expect(await screen.findByRole("button", { name: "Send report" })).toBeOnTheScreen();
});

it("blocks the organizer and leaves their game's screen", async () => {
  const { api } = await renderGame();

  await pressButton("More options");
  await pressButton("Block Camille");
  await pressButton("Block");

  expect(api.state.blockedUsers).toEqual([{ id: "user-camille", displayName: "Camille" }]);
  expect(screen).toHavePathname("/");
});

it("offers the organizer neither Report nor Block on their own game", async () => {
  await renderGame(ORGANIZED_GAME);

  await pressButton("More options");

  expect(screen.getByText("Post again")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Report|Block) /)).toBeNull();
});
