// A phone has one bundle, so only the web twin loads these screens on demand.
export * from "./chunkedScreens";
