import { screen } from "expo-router/testing-library";

import { pickSpreadsheet } from "@/services/files/pickSpreadsheet";

import { defineRoute } from "../../../dev/inMemoryApi/defineRoute";
import { createSeasonPreview, createSeasonRow } from "../../../dev/inMemoryApi/routes/seasonImport";
import { pressButton, pressControl } from "../../support/controls";
import { listRequests, pickKnownPitch, renderForm, typeText } from "../../support/forms";

jest.mock("@/services/files/pickSpreadsheet");
jest.mock("@/services/files/openLocalFile", () => ({ openLocalFile: async () => new Blob(["Date;Nom"]) }));

async function renderFilledForm(byteCount = 400) {
  jest
    .mocked(pickSpreadsheet)
    .mockResolvedValue({ name: "saison.csv", uri: "file:///cache/1.csv", byteCount });
  const view = await renderForm("/import-season");
  await pressButton(/Choose a CSV or Excel file/);
  await pickKnownPitch();
  await typeText("Organizer’s phone", "06 39 98 12 34");
  return view;
}

async function renderPreview(fields = {}) {
  const view = await renderFilledForm();
  view.api.overrideRoute(defineRoute("post", "/season-imports/preview", () => createSeasonPreview(fields)));
  await pressButton("Check the file");
  await screen.findByText("Check the season");
  return view;
}

it("shows how a valid row was read", async () => {
  await renderPreview();

  expect(screen.getByText(/Saturday,? 5 June, 14:30\sMêlée · Open · €7.50 \/ team/)).toBeOnTheScreen();
});

it.each([
  [{ column: "date", code: "invalid", value: "31/06/2027" }, "Date: “31/06/2027” is not a valid date."],
  [{ column: "time", code: "ambiguous", value: "2:30" }, "Time: “2:30” can be read in two ways."],
  [{ column: "entryFee", code: "missing", value: "" }, "Entry fee: this cell is empty."],
  [{ column: null, code: "extra_cells", value: "" }, "This row has more cells than there are column titles."]
])("describes the problem %j in plain words", async (problem, expected) => {
  await renderPreview({ rows: [createSeasonRow({ status: "invalid", problems: [problem] })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("names the columns that are not imported", async () => {
  await renderPreview({ ignoredColumns: ["Lieu", "Arbitre"] });

  expect(screen.getByText("Columns not imported: Lieu, Arbitre")).toBeOnTheScreen();
});

it("has nothing to announce when every row is a duplicate", async () => {
  await renderPreview({ rows: [createSeasonRow({ status: "duplicate" })] });

  expect(screen.getByRole("button", { name: "Nothing to announce" })).toBeDisabled();
});

it("imports with the date order chosen in the preview", async () => {
  const { api } = await renderPreview({ dateOrder: "day_first" });
  const recordDateOrder = jest.fn(() => ({ createdCount: 1, duplicateCount: 0, invalidCount: 0 }));
  api.overrideRoute(
    defineRoute("post", "/season-imports", async ({ request }) =>
      recordDateOrder((await request.formData()).get("dateOrder"))
    )
  );

  await pressControl("radio", "6 May");
  await pressButton("Announce 1 tournament");
  await screen.findByText("1 tournament announced");

  expect(recordDateOrder).toHaveBeenCalledWith("month_first");
});

it("keeps the typed phone number when going back to change the file", async () => {
  await renderPreview();

  await pressButton(/saison.csv/);

  expect(screen.getByDisplayValue("06 39 98 12 34")).toBeOnTheScreen();
});

it("names the missing columns beside the file", async () => {
  const { api } = await renderFilledForm();
  const code = "season_columns_missing";
  const fieldErrors = ["date", "entryFee"].map((field) => ({ field, code, message: code }));
  api.refuse("post", "/season-imports/preview", { status: 422, code, fieldErrors });

  await pressButton("Check the file");

  expect(await screen.findByText("These column titles are missing: Date, Entry fee.")).toBeOnTheScreen();
});

it("refuses a file over 1 MB without uploading it", async () => {
  const { api } = await renderFilledForm(1024 * 1024 + 1);

  await pressButton("Check the file");

  expect(screen.getByText(/This file is over 1 MB/)).toBeOnTheScreen();
  expect(listRequests(api, "POST", "/season-imports/preview")).toEqual([]);
});
