import type { Route } from "../defineRoute";

export const agendaRoutes: Route[] = [];
