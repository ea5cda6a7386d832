import { createUser, readData, type TestUser } from "../support/api";
import { disconnectApi } from "../support/app";
import { createGame, createStartAt, createTournament, joinGame } from "../support/items";
import type { Scene, SceneContext } from "./scene";

const AGENDA_URL = "**/me/agenda*";

async function createBusyUser(): Promise<{ user: TestUser; organizer: TestUser; gameId: string }> {
  const [user, organizer] = await Promise.all([createUser("Camille"), createUser("Karim")]);
  const game = await createGame(organizer, { guestCount: 1 });
  await joinGame(user, game.id);
  await createGame(user, {
    pitchName: "Parc de Gerland",
    address: "Lyon, France",
    startAt: createStartAt(2, 10),
    format: "melee",
    totalPlayers: 8,
    guestCount: 4
  });
  const path = { tournament_id: (await createTournament(organizer)).id };
  await readData(user.client.POST("/tournaments/{tournament_id}/follow", { params: { path } }));
  return { user, organizer, gameId: game.id };
}

async function openAgenda({ page, open }: SceneContext, user: TestUser | undefined, expectedText: string) {
  await open("/agenda", { user });
  await page.getByText(expectedText).first().waitFor();
}

export const agendaScenes: Scene[] = [
  {
    name: "agenda",
    hasPaletteVariants: true,
    show: async (context) => openAgenda(context, (await createBusyUser()).user, "Parc de Gerland")
  },
  {
    name: "agenda-changes",
    show: async (context) => {
      const { user, organizer, gameId } = await createBusyUser();
      const body = { startAt: createStartAt(1, 19) };
      await readData(
        organizer.client.PATCH("/games/{game_id}", { params: { path: { game_id: gameId } }, body })
      );
      await openAgenda(context, user, context.messages.agenda.changes.time_changed);
    }
  },
  {
    name: "agenda-offline",
    show: async (context) => {
      await openAgenda(context, (await createBusyUser()).user, "Parc de Gerland");
      await disconnectApi(context.page);
      await context.page.getByRole("radio", { name: context.messages.agenda.periods.past }).click();
      await context.page.getByText(context.messages.common.offline.stateTitle).waitFor();
      await context.page.getByRole("radio", { name: context.messages.agenda.periods.upcoming }).click();
      await context.page.getByText("Parc de Gerland").waitFor();
    }
  },
  {
    name: "agenda-empty",
    show: async (context) => openAgenda(context, await createUser(), context.messages.agenda.empty)
  },
  {
    name: "agenda-signed-out",
    show: (context) => openAgenda(context, undefined, context.messages.agenda.signedOutTitle)
  },
  {
    name: "agenda-past-empty",
    show: async (context) => {
      const { agenda } = context.messages;
      await openAgenda(context, await createUser(), agenda.empty);
      await context.page.getByRole("radio", { name: agenda.periods.past }).click();
      await context.page.getByText(agenda.pastEmptyTitle).waitFor();
    }
  },
  {
    name: "agenda-loading",
    show: async ({ page, open }) => {
      await page.route(AGENDA_URL, () => {});
      await open("/agenda", { user: await createUser() });
      await page.getByRole("progressbar").waitFor();
    }
  },
  {
    name: "agenda-error",
    show: async (context) => {
      await context.page.route(AGENDA_URL, (route) => route.fulfill({ status: 500 }));
      await openAgenda(context, await createUser(), context.messages.common.loadFailed);
    }
  }
];
