import type { Route } from "../defineRoute";

export const seasonImportRoutes: Route[] = [];
