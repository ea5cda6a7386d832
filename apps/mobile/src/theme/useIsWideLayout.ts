import { useWindowDimensions } from "react-native";

import { layout } from "./tokens";

/** True where the window has room for the navigation rail and the side panel. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= layout.tabletBreakpoint;
}
