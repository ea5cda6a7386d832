import type { Route } from "../defineRoute";

export const accountRoutes: Route[] = [];
