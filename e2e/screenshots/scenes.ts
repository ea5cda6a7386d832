import { accountScenes } from "./account.scenes";
import { agendaScenes } from "./agenda.scenes";
import { detailsScenes } from "./details.scenes";
import { formsScenes } from "./forms.scenes";
import { mapScenes } from "./map.scenes";
import { placesScenes } from "./places.scenes";

export const scenes = [
  ...accountScenes,
  ...agendaScenes,
  ...detailsScenes,
  ...formsScenes,
  ...mapScenes,
  ...placesScenes
];
