import { choosePlace, createPitchDraft, resolvePitch } from "@/utilities/forms/pitchDraft";

import { createPlace } from "../../../dev/inMemoryApi/factories";

const PITCH = createPlace({ kind: "pitch", name: "Clos Jouve", address: "Rue Carquillat, Lyon" });
const AREA = {
  timeZone: "Europe/Paris",
  countryCode: "FR",
  currency: "EUR",
  towns: [
    { ...createPlace(), currency: "EUR" },
    { ...createPlace({ address: "Genève", lat: 46.2, lng: 6.14, countryCode: "CH" }), currency: "CHF" }
  ]
};

function resolveAt(draft, center) {
  return resolvePitch({ ...draft, camera: { center, zoom: 16 } }, AREA);
}

function createDraftAt(place) {
  return choosePlace(createPitchDraft(null, null), place);
}

it("keeps the exact coordinates of a place when the map settles a metre away", () => {
  expect(resolveAt(createDraftAt(PITCH), { lat: 45.76401, lng: 4.835 })).toMatchObject({
    lat: 45.764,
    lng: 4.835
  });
});

it("keeps the name of a place while the pin is adjusted", () => {
  expect(resolveAt(createDraftAt(PITCH), { lat: 45.765, lng: 4.835 })).toMatchObject({
    pitchName: "Clos Jouve",
    lat: 45.765
  });
});

it("takes the address, the country and the currency of the nearest town once the pin is far away", () => {
  expect(resolveAt(createDraftAt(PITCH), { lat: 46.19, lng: 6.13 })).toMatchObject({
    pitchName: "",
    address: "Genève",
    countryCode: "CH",
    currency: "CHF"
  });
});

it("keeps a searched street while the pin moves across town", () => {
  const street = createPlace({ kind: "address", address: "12 rue Garibaldi, Lyon", isApproximate: true });

  expect(resolveAt(createDraftAt(street), { lat: 45.75, lng: 4.86 }).address).toBe("12 rue Garibaldi, Lyon");
});

it("keeps a typed name when a town is searched", () => {
  const draft = choosePlace({ ...createPitchDraft(null, null), typedName: "Parc Blandan" }, createPlace());

  expect(resolvePitch(draft, AREA).pitchName).toBe("Parc Blandan");
});

it("wraps a longitude past the antimeridian", () => {
  expect(resolveAt(createPitchDraft(null, null), { lat: -16.8, lng: 180.1 }).lng).toBeCloseTo(-179.9);
});
