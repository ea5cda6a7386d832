import type { Route } from "../defineRoute";

export const tournamentsRoutes: Route[] = [];
