import type { Route } from "../defineRoute";

export const gamesRoutes: Route[] = [];
