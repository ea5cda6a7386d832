import type { Route } from "../defineRoute";

export const writesRoutes: Route[] = [];
