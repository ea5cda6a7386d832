import { account } from "./account";
import { ads } from "./ads";
import { agenda } from "./agenda";
import { common } from "./common";
import { errors } from "./errors";
import { filters } from "./filters";
import { forms } from "./forms";
import { games } from "./games";
import { help } from "./help";
import { map } from "./map";
import { moderation } from "./moderation";
import { places } from "./places";
import { search } from "./search";
import { seasonImport } from "./seasonImport";
import { sharing } from "./sharing";
import { signIn } from "./signIn";
import { tournaments } from "./tournaments";
import { welcome } from "./welcome";

export const fr = {
  account,
  ads,
  agenda,
  common,
  errors,
  filters,
  forms,
  games,
  help,
  map,
  moderation,
  places,
  search,
  seasonImport,
  sharing,
  signIn,
  tournaments,
  welcome
};
