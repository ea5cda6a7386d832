import { checkServerPrerequisites, findChromium } from "./prerequisites";

checkServerPrerequisites();
findChromium();
