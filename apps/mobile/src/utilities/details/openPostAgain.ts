import { router } from "expo-router";

import type { DetailItem } from "./detailItem";

const FORM_PATHS = { game: "/post-game", tournament: "/announce-tournament" } as const;

export function openPostAgain({ kind, id }: DetailItem): void {
  router.push({ pathname: FORM_PATHS[kind], params: { copyFrom: id } });
}
