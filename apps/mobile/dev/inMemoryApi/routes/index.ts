import { accountRoutes } from "./account";
import { agendaRoutes } from "./agenda";
import { gamesRoutes } from "./games";
import { geocodeRoutes } from "./geocode";
import { mapItemsRoutes } from "./mapItems";
import { moderationRoutes } from "./moderation";
import { seasonImportRoutes } from "./seasonImport";
import { tournamentsRoutes } from "./tournaments";
import { writesRoutes } from "./writes";

export const routes = [
  ...accountRoutes,
  ...agendaRoutes,
  ...gamesRoutes,
  ...geocodeRoutes,
  ...mapItemsRoutes,
  ...moderationRoutes,
  ...seasonImportRoutes,
  ...tournamentsRoutes,
  ...writesRoutes
];
