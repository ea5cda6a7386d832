import { createAgendaItem, getDetail, getStartTime } from "@/utilities/agenda/agendaItem";

import { defineRoute } from "../defineRoute";

export const agendaRoutes = [
  defineRoute("get", "/me/agenda", ({ state, query }) => {
    const isPast = query.get("past") === "true";
    const items = [...state.games, ...state.tournaments]
      .flatMap((detail) => createAgendaItem(detail) ?? [])
      .filter((item) => getStartTime(item) <= Date.now() === isPast)
      .map((item) => ({ ...item, unseenChanges: state.unseenChanges[getDetail(item).id] ?? [] }))
      .sort((first, second) => getStartTime(first) - getStartTime(second));
    return { items: isPast ? items.reverse() : items, nextCursor: null };
  }),
  defineRoute("post", "/me/agenda/seen", ({ state, body }) => {
    for (const { id } of body.items) state.unseenChanges[id] = [];
  }),
  defineRoute("post", "/devices", () => {})
];
