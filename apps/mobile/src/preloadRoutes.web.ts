// Expo Router requests the map's chunk only after its layouts have rendered. Requested here, before the
// other imports of the entry point, the three chunks download while the main bundle executes.
// The router reports a failed download when it requests the chunk itself.
import "expo";

void Promise.allSettled([
  import("../app/_layout"),
  import("../app/(tabs)/_layout"),
  import("../app/(tabs)/index")
]);
