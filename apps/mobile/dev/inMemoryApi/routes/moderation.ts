import type { Route } from "../defineRoute";

export const moderationRoutes: Route[] = [];
