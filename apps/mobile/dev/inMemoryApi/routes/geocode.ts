import { defineRoute } from "../defineRoute";

export const geocodeRoutes = [
  defineRoute("get", "/geocode", ({ state, query }) => ({
    results: state.places.filter(({ name }) =>
      name.toLowerCase().startsWith(query.get("q")?.toLowerCase() ?? "")
    )
  })),
  defineRoute("get", "/geocode/pitches", ({ state }) => ({
    pitches: state.places.filter(({ kind }) => kind === "pitch")
  })),
  defineRoute("get", "/geocode/reverse", ({ state }) => ({
    timeZone: "Europe/Paris",
    countryCode: "FR",
    currency: "EUR",
    towns: state.places.filter(({ kind }) => kind === "town").map((town) => ({ ...town, currency: "EUR" }))
  })),
  defineRoute("get", "/geocode/ip", () => ({ area: { lat: 45.764, lng: 4.835, countryCode: "FR" } }))
];
