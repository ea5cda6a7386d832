// Expo moves a module that two async chunks share into the common chunk, which every page loads.
// One dynamic import for all these routes keeps the libraries that they share in one chunk.
import { lazy, type ComponentType } from "react";

type Screens = typeof import("./chunkedScreens");

function createLazyScreen<Props extends object>(selectScreen: (screens: Screens) => ComponentType<Props>) {
  const Screen = lazy(async () => ({ default: selectScreen(await import("./chunkedScreens")) }));
  // Expo Router loads a route with `lazy` too, and React rejects a lazy component that resolves to another.
  return function LazyScreen(props: Props) {
    return <Screen {...props} />;
  };
}

export const AnnounceTournamentScreen = createLazyScreen((screens) => screens.AnnounceTournamentScreen);
export const EditGameScreen = createLazyScreen((screens) => screens.EditGameScreen);
export const EditTournamentScreen = createLazyScreen((screens) => screens.EditTournamentScreen);
export const ImportSeasonScreen = createLazyScreen((screens) => screens.ImportSeasonScreen);
export const PostGameScreen = createLazyScreen((screens) => screens.PostGameScreen);
export const TournamentDetailScreen = createLazyScreen((screens) => screens.TournamentDetailScreen);
