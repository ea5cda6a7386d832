import type { BlockList } from "@/api/moderation";

import { defineRoute } from "../defineRoute";
import type { ApiState } from "../state";

function getBlockList({ blockedUsers, games }: ApiState): BlockList {
  const hiddenGames = games.filter(({ organizerId }) => blockedUsers.some(({ id }) => id === organizerId));
  return { users: blockedUsers, hiddenGameIds: hiddenGames.map(({ id }) => id) };
}

export const moderationRoutes = [
  defineRoute("post", "/reports", () => undefined),
  defineRoute("get", "/me/blocks", ({ state }) => getBlockList(state)),
  defineRoute("put", "/me/blocks/{user_id}", ({ state, pathValues: [userId] }) => {
    const player = state.games.flatMap(({ players }) => players).find(({ id }) => id === userId);
    if (player) state.blockedUsers.push({ id: player.id, displayName: player.displayName });
    return getBlockList(state);
  }),
  defineRoute("delete", "/me/blocks/{user_id}", ({ state, pathValues: [userId] }) => {
    state.blockedUsers = state.blockedUsers.filter(({ id }) => id !== userId);
    return getBlockList(state);
  })
];
