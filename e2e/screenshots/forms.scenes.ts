import { createPosterFile, createSeasonFile, pickFile, pickPitch } from "../forms/formSteps";
import { createUser } from "../support/api";
import { pressButton } from "../support/details";
import { createGame, createRandomCoordinates, joinGame } from "../support/items";
import { createMapStores } from "../support/map";
import type { Scene, SceneContext } from "./scene";

const LYON = { lat: 45.7691, lng: 4.8303 };

async function showFilledGameForm({ page, messages, open }: SceneContext): Promise<void> {
  await open("/post-game", { stores: createMapStores(LYON, 15) });
  await pickPitch(page, "Clos Jouve", messages);
}

async function showSeasonPreview(context: SceneContext): Promise<void> {
  const { page, messages, open } = context;
  await open("/import-season", {
    user: await createUser(),
    stores: createMapStores(createRandomCoordinates(), 15)
  });
  await pickFile(page, messages.seasonImport.file.choose, createSeasonFile());
  await pickPitch(page, "Boulodrome du Canal", messages);
  await page.getByRole("textbox", { name: messages.forms.tournament.phone }).fill("+33 6 39 98 12 34");
  await pressButton(context.page, messages.seasonImport.submit);
  await page.getByText("Coupe des mariniers").waitFor();
}

const scenesByName: Record<string, Scene["show"]> = {
  "form-game-empty": async ({ page, messages, open }) => {
    await open("/post-game");
    await page.getByRole("button", { name: messages.forms.pitch.choose }).waitFor();
  },
  "form-game-filled": showFilledGameForm,
  "form-game-weekly": async (context) => {
    await showFilledGameForm(context);
    await context.page.getByRole("switch", { name: context.messages.forms.game.repeat }).click();
    await context.page
      .getByRole("group", { name: context.messages.forms.game.weeks })
      .scrollIntoViewIfNeeded();
  },
  "form-discard": async (context) => {
    await showFilledGameForm(context);
    await pressButton(context.page, context.messages.common.actions.close);
    await context.page.getByRole("button", { name: context.messages.forms.discard.confirm }).hover();
  },
  "form-pitch-picker": async ({ page, messages, open }) => {
    await open("/post-game", { stores: createMapStores(LYON, 15) });
    await page.getByRole("button", { name: messages.forms.pitch.choose }).click();
    await page.getByRole("radiogroup", { name: messages.forms.pitch.knownPitches }).waitFor();
  },
  "form-game-edit": async ({ page, messages, open }) => {
    const organizer = await createUser();
    const game = await createGame(organizer, { notes: "Friendly game, spare boules for beginners." });
    await joinGame(await createUser("Karim"), game.id);
    await open(`/game/${game.id}/edit`, { user: organizer });
    await page.getByRole("button", { name: messages.forms.saveChanges }).waitFor();
  },
  "form-not-editable": async ({ page, messages, open }) => {
    const game = await createGame(await createUser());
    await open(`/game/${game.id}/edit`);
    await page.getByText(messages.forms.notEditable.title).waitFor();
  },
  "form-tournament-errors": async (context) => {
    await context.open("/announce-tournament");
    await pressButton(context.page, context.messages.forms.tournament.submit);
    await context.page.getByText(context.messages.forms.errors.name_required).waitFor();
  },
  "form-tournament-poster": async ({ page, messages, open }) => {
    await open("/announce-tournament");
    await pickFile(page, messages.forms.poster.add, await createPosterFile(page, 600, 840));
    await page.getByRole("button", { name: messages.forms.poster.remove }).scrollIntoViewIfNeeded();
  },
  "form-season": async ({ page, messages, open }) => {
    await open("/import-season");
    await page.getByRole("button", { name: messages.seasonImport.file.choose }).waitFor();
  },
  "form-season-preview": showSeasonPreview,
  "form-season-result": async (context) => {
    const { preview, result } = context.messages.seasonImport;
    await showSeasonPreview(context);
    await pressButton(context.page, preview.submit_other.replace("{{count}}", "3"));
    await context.page.getByRole("button", { name: result.openAgenda }).waitFor();
  }
};

export const formsScenes: Scene[] = Object.entries(scenesByName).map(([name, show]) => ({
  name,
  show,
  hasPaletteVariants: name === "form-game-filled"
}));
