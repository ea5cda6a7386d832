import { screen } from "expo-router/testing-library";

import { pickPoster } from "@/services/files/pickPoster";

import { createTournament } from "../../../dev/inMemoryApi/factories";
import { pressButton, pressControl } from "../../support/controls";
import { pickKnownPitch, renderForm, typeText } from "../../support/forms";

jest.mock("@/services/files/pickPoster");
jest.mock("@/services/files/openLocalFile", () => ({ openLocalFile: async () => new Blob(["image"]) }));

const POSTER = { uri: "file:///cache/poster.jpg", byteCount: 300_000 };

describe("announcing", () => {
  async function renderFilledForm() {
    const view = await renderForm("/announce-tournament");
    await typeText("Name", "Coupe du Clos");
    await pickKnownPitch();
    await typeText("Entry fee (EUR)", "7,50");
    await typeText("Organizer’s phone", "06 39 98 12 34");
    return view;
  }

  it("sends the fee as a number and the phone number in E.164", async () => {
    const { api } = await renderFilledForm();
    await pressControl("radio", "Veterans");
    await pressControl("radio", "Per player");
    await pressControl("switch", "Licence required");

    await pressButton("Announce tournament");
    await screen.findByTestId("detail-content");

    expect(api.state.tournaments).toMatchObject([
      {
        name: "Coupe du Clos",
        pitchName: "Clos Jouve",
        startAt: "2027-06-02T12:00:00.000Z",
        category: "veterans",
        entryFee: 7.5,
        entryFeeUnit: "player",
        organizerPhone: "+33639981234",
        licenceRequired: true
      }
    ]);
  });

  it("uploads the picked poster", async () => {
    jest.mocked(pickPoster).mockResolvedValue(POSTER);
    const { api } = await renderFilledForm();
    await pressButton(/Add a poster/);

    await pressButton("Announce tournament");
    await screen.findByTestId("detail-content");

    expect(api.state.tournaments).toMatchObject([{ posterUrl: expect.any(String) }]);
  });

  it("cannot be submitted while the poster is being resized", async () => {
    jest.mocked(pickPoster).mockReturnValue(new Promise(() => {}));
    await renderFilledForm();

    await pressButton(/Add a poster/);

    expect(screen.getByRole("button", { name: "Announce tournament" })).toBeDisabled();
  });

  it.each([
    ["Name", " ", /Give the tournament a name/],
    ["Entry fee (EUR)", "dix", /Enter an amount/],
    ["Organizer’s phone", "", /Enter the number/],
    ["Organizer’s phone", "06 39 98", /This number is not valid/]
  ])("refuses the field %s with %j", async (label, text, expected) => {
    await renderFilledForm();
    await typeText(label, text);

    await pressButton("Announce tournament");

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ["cannot be decoded", () => Promise.reject(new Error("Unsupported format")), /cannot be opened/],
    ["exceeds 2 MB", async () => ({ ...POSTER, byteCount: 2_100_000 }), /over 2 MB/]
  ])("explains a poster that %s", async (_description, implementation, expected) => {
    jest.mocked(pickPoster).mockImplementation(implementation);
    await renderForm("/announce-tournament");

    await pressButton(/Add a poster/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe("an existing tournament", () => {
  function renderWithTournament(url) {
    const fields = {
      role: "organizing",
      approved: true,
      clubName: "La Boule",
      posterUrl: "/posters/saved.jpg"
    };
    return renderForm(url, { tournaments: [createTournament(fields)] });
  }

  it("keeps its poster when the club is cleared", async () => {
    const { api } = await renderWithTournament("/tournament/tournament-1/edit");
    await typeText("Club (optional)", "");

    await pressButton("Save changes");
    await screen.findByText("Changes saved.");

    expect(api.state.tournaments).toMatchObject([{ clubName: "", posterUrl: "/posters/saved.jpg" }]);
  });

  it("loses its poster after Remove", async () => {
    const { api } = await renderWithTournament("/tournament/tournament-1/edit");
    await pressButton("Remove");

    await pressButton("Save changes");
    await screen.findByText("Changes saved.");

    expect(api.state.tournaments).toMatchObject([{ posterUrl: null }]);
  });

  it("warns which changes need a new approval", async () => {
    await renderWithTournament("/tournament/tournament-1/edit");

    expect(await screen.findByText(/must be approved again/)).toBeOnTheScreen();
  });

  it("is copied a week later without its poster", async () => {
    const { api } = await renderWithTournament("/announce-tournament?copyFrom=tournament-1");

    await pressButton("Announce tournament");
    await screen.findByTestId("detail-content");

    expect(api.state.tournaments[1]).toMatchObject({
      clubName: "La Boule",
      startAt: "2027-06-19T12:00:00.000Z",
      posterUrl: null
    });
  });
});
