import type { Route } from "../defineRoute";

export const mapItemsRoutes: Route[] = [];
