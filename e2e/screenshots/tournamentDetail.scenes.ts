import { createUser } from "../support/api";
import { findSampleTournamentPath, pressButton } from "../support/details";
import { createTournament } from "../support/items";
import type { Scene, SceneContext } from "./scene";

async function openSampleTournament({ page, messages, open }: SceneContext) {
  await open(await findSampleTournamentPath(await createUser()));
  await page.getByRole("button", { name: messages.tournaments.poster.open }).waitFor();
}

export const tournamentDetailScenes: Scene[] = [
  { name: "tournament-with-poster", hasPaletteVariants: true, show: openSampleTournament },
  {
    name: "tournament-poster-viewer",
    show: async (context) => {
      await openSampleTournament(context);
      await pressButton(context.page, context.messages.tournaments.poster.open);
      // The loading indicator that precedes the viewer is a dialog too.
      const name = context.messages.tournaments.poster.zoomIn;
      await context.page.getByRole("dialog").getByRole("button", { name }).waitFor();
    }
  },
  {
    name: "tournament-following",
    show: async ({ page, messages, open }) => {
      const { id } = await createTournament(await createUser(), {
        name: "Grand concours intercommunal de la Saint-Jean, souvenir Marius et Fanny Pagnol",
        clubName: "La Boule Joyeuse de Villefranche",
        licenceRequired: true,
        entryFee: "7,50",
        entryFeeUnit: "player",
        description: "Registration from 13:00. Drinks and sandwiches at the club house."
      });
      await open(`/tournament/${id}`, { user: await createUser("Odile") });
      await pressButton(page, messages.tournaments.follow.action);
      await page.getByText(messages.tournaments.follow.undo).waitFor();
    }
  },
  {
    name: "tournament-cancel",
    show: async ({ page, messages, open }) => {
      const announcer = await createUser();
      await open(`/tournament/${(await createTournament(announcer)).id}`, { user: announcer });
      await pressButton(page, messages.tournaments.cancel.action);
      await page.getByRole("button", { name: messages.tournaments.cancel.dismiss }).click({ trial: true });
    }
  }
];
