import { expect, type Page } from "@playwright/test";

import { en } from "../../apps/mobile/src/i18n/en";
import { readData, type Schemas, type TestUser } from "../support/api";
import { createStartAt } from "../support/items";

export interface UploadedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** The date in Paris, `dayCount` days from today, as `yyyy-MM-dd`. */
export function getDateIn(dayCount: number): string {
  return createStartAt(dayCount, 12).slice(0, 10);
}

/** Names the point on which the picker opens, and confirms it. */
export async function pickPitch(page: Page, pitchName: string, messages = en): Promise<void> {
  const { pitch } = messages.forms;
  await page.getByRole("button", { name: pitch.choose }).click();
  await expect(page.getByRole("textbox", { name: pitch.address })).not.toHaveValue("");
  await page.getByRole("textbox", { name: pitch.name }).fill(pitchName);
  await page.getByRole("button", { name: pitch.confirm }).click();
}

export async function pickFile(page: Page, buttonName: string, file: UploadedFile): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

/** Draws a PNG in the browser, so that the repository needs no large image. */
export async function createPosterFile(page: Page, width: number, height: number): Promise<UploadedFile> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d") as CanvasRenderingContext2D;
      context.fillStyle = "darkorange";
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = "gold";
      context.arc(size.width / 2, size.height / 2, size.width / 3, 0, 2 * Math.PI);
      context.fill();
      return canvas.toDataURL();
    },
    { width, height }
  );
  return {
    name: "affiche.png",
    mimeType: "image/png",
    buffer: Buffer.from(dataUrl.split(",")[1] ?? "", "base64")
  };
}

/** A French club's file: Latin-1, semicolons, a title row, three valid rows and an impossible date on row 6. */
export function createSeasonFile(): UploadedFile {
  const formatDate = (dayCount: number) => getDateIn(dayCount).split("-").reverse().join("/");
  const rows = [
    "Calendrier de la Boule du Canal;;;;;",
    "Date;Heure;Concours;Formule;Catégorie;Mise",
    `${formatDate(20)};14h30;Concours de la fête;Mêlée;Ouvert à tous;7,50`,
    `${formatDate(34)};14h;Challenge du Canal;DOUBLETTE;Vétérans;10`,
    `${formatDate(48)};20h00;Nocturne;Tête-à-tête;Jeunes;gratuit`,
    "31/06/2030;14h;Coupe des mariniers;Triplette;Mixte;12"
  ];
  return { name: "saison.csv", mimeType: "text/csv", buffer: Buffer.from(rows.join("\r\n"), "latin1") };
}

export async function listAgendaGames({ client }: TestUser): Promise<Schemas["GameDetail"][]> {
  const { items } = await readData(client.GET("/me/agenda"));
  return items.flatMap((item) => ("game" in item ? [item.game] : []));
}
