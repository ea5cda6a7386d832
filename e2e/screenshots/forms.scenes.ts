import type { Scene } from "./scene";

export const formsScenes: Scene[] = [];
