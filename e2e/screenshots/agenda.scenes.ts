import type { Scene } from "./scene";

export const agendaScenes: Scene[] = [];
