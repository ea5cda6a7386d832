import type { Route } from "../defineRoute";

export const geocodeRoutes: Route[] = [];
