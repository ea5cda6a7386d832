// Builds dev/public: the production page shell, plus the data of the offline map.
import { cp } from "node:fs/promises";

await cp(new URL("../public", import.meta.url), new URL("public", import.meta.url), { recursive: true });
await import("./map/buildMapData.mjs");
