import { gameDetailScenes } from "./gameDetail.scenes";
import type { Scene } from "./scene";
import { tournamentDetailScenes } from "./tournamentDetail.scenes";

export const detailsScenes: Scene[] = [...gameDetailScenes, ...tournamentDetailScenes];
