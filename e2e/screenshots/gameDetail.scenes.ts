import { createUser } from "../support/api";
import { disconnectApi } from "../support/app";
import { createGameWithPlayers, pressButton } from "../support/details";
import { createStartAt } from "../support/items";
import type { Scene, SceneContext } from "./scene";

const NOTES = "Friendly game, spare boules for beginners.";
const LONGEST_NAME = "Marie-Christine de La Fontaine";
/** With the organizer, the longest name and her two guests, these fill 24 seats. */
const PLAYER_NAMES =
  "Karim Josette Paulo Odile Marius Fanny César Honorine Manon Ugolin Thérèse Jean-Baptiste Mireille Somchai Aïcha Lucien Noémie Raoul Yvette Zoé".split(
    " "
  );

async function openGameAsPlayer({ page, messages, open }: SceneContext) {
  const { path, players } = await createGameWithPlayers(["Karim"], { notes: NOTES });
  await open(path, { user: players[0] });
  await page.getByText(messages.games.state.joined).waitFor();
}

/** Opens the sheet that the last of `getButtonNames` leads to. */
function createSheetScene(
  name: string,
  getButtonNames: (messages: SceneContext["messages"]) => string[]
): Scene {
  return {
    name,
    show: async (context) => {
      await openGameAsPlayer(context);
      const buttonNames = getButtonNames(context.messages);
      for (const buttonName of buttonNames) await pressButton(context.page, buttonName);
      const openingButton = context.page
        .getByRole("dialog")
        .getByRole("button", { name: buttonNames.at(-1) });
      await openingButton.waitFor({ state: "hidden" });
      await context.page.getByRole("dialog").getByRole("button").first().click({ trial: true });
    }
  };
}

export const gameDetailScenes: Scene[] = [
  {
    name: "game-open",
    hasPaletteVariants: true,
    show: async ({ page, messages, open }) => {
      const { path, game } = await createGameWithPlayers(["Karim"], { notes: NOTES });
      const home = { id: "home", label: "Home", address: "Lyon", lat: game.lat + 0.011, lng: game.lng };
      await open(path, { stores: { savedPlaces: { places: [home], selectedPlaceId: home.id } } });
      await page.getByText(messages.games.join.seat.long).waitFor();
    }
  },
  {
    name: "game-waiting",
    show: async ({ page, messages, open }) => {
      const { path } = await createGameWithPlayers(["Karim", "Josette", "Paulo"]);
      await open(path, { user: await createUser("Odile") });
      await pressButton(page, messages.games.join.waitlist.long);
      await page.getByText(messages.games.leave.action).waitFor();
    }
  },
  {
    name: "game-organizing-24-players",
    show: async ({ page, open }) => {
      const { path, params, organizer, players } = await createGameWithPlayers(
        [LONGEST_NAME, ...PLAYER_NAMES],
        {
          pitchName: "Boulodrome intercommunal Jean-Baptiste-Clément de la Plaine",
          address: "128 avenue du Maréchal-de-Lattre-de-Tassigny, Villefranche-sur-Saône",
          startAt: createStartAt(9),
          format: "melee",
          totalPlayers: 24
        }
      );
      await players[0]?.client.PUT("/games/{game_id}/guests", { params, body: { guestCount: 2 } });
      await open(path, { user: organizer });
      await page.getByTestId("detail-content").getByText("Marius").scrollIntoViewIfNeeded();
    }
  },
  {
    name: "game-cancelled",
    show: async ({ page, messages, open }) => {
      const { path, params, organizer, players } = await createGameWithPlayers(["Karim"]);
      await organizer.client.POST("/games/{game_id}/cancel", {
        params,
        body: { reason: "The pitch is flooded." }
      });
      await open(path, { user: players[0] });
      await page.getByText(messages.games.ended.cancelledTitle).waitFor();
    }
  },
  {
    name: "game-past",
    show: async ({ page, messages, open }) => {
      const { path, organizer } = await createGameWithPlayers(["Karim"]);
      await page.clock.setSystemTime(createStartAt(1, 19));
      await open(path, { user: organizer });
      await page.getByText(messages.games.ended.pastTitle).waitFor();
    }
  },
  {
    name: "game-offline",
    show: async ({ page, messages, open }) => {
      await open((await createGameWithPlayers(["Karim"])).path, { user: await createUser("Odile") });
      await page.getByText(messages.games.join.seat.long).waitFor();
      await disconnectApi(page);
      await pressButton(page, messages.games.join.seat.long);
      await page.getByTestId("detail-content").getByText(messages.common.offline.actionDisabled).waitFor();
    }
  },
  {
    name: "game-loading",
    show: async ({ page, messages, open }) => {
      await page.route("**/games/pending", () => {});
      await open("/game/pending");
      await page.getByRole("button", { name: messages.common.actions.back }).waitFor();
      // A link shows the server's summary instead; the skeleton is what a tap inside the app shows.
      await page.evaluate(() => document.getElementById("share-summary")?.remove());
    }
  },
  {
    name: "game-error",
    show: async ({ page, messages, open }) => {
      await page.route("**/games/failing", (route) => route.fulfill({ status: 500 }));
      await open("/game/failing");
      await page.getByText(messages.common.loadFailed).waitFor();
    }
  },
  {
    name: "game-shared-page",
    show: async ({ page, open }) => {
      await page.route("**/*.js", (route) => route.abort());
      await open((await createGameWithPlayers(["Karim"], { notes: NOTES })).path);
      await page.getByText(NOTES).waitFor();
    }
  },
  {
    name: "game-not-found",
    show: async ({ page, messages, open }) => {
      await open("/game/unknown");
      await page.getByRole("button", { name: messages.games.detail.openMap }).waitFor();
    }
  },
  { name: "game-joined", show: openGameAsPlayer },
  createSheetScene("game-guests", ({ games }) => [games.guests.add]),
  createSheetScene("game-share", ({ common }) => [common.actions.share]),
  createSheetScene("game-options", ({ games }) => [games.detail.options]),
  createSheetScene("game-report", ({ games, moderation }) => [
    games.detail.options,
    moderation.report.title.game
  ]),
  {
    name: "blocked-players",
    show: async ({ page, open }) => {
      const user = await createUser();
      for (const name of ["Karim", LONGEST_NAME]) {
        const path = { user_id: (await createUser(name)).profile.id };
        await user.client.PUT("/me/blocks/{user_id}", { params: { path } });
      }
      await open("/blocked-players", { user });
      await page.getByText(LONGEST_NAME).waitFor();
    }
  }
];
