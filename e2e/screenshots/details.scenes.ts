import type { Scene } from "./scene";

export const detailsScenes: Scene[] = [];
