import type { PropsWithChildren } from "react";

import type { MapScreenModel } from "@/hooks/map/useMapScreen";

export interface ResultsSheetProps {
  model: MapScreenModel;
  collapsedHeight: number;
  /** The expanded sheet stops this far from the top of the screen. */
  topInset: number;
}

/** Both heights include the handle. */
export interface SummarySheetProps extends PropsWithChildren {
  minHeight: number;
  onHeightChange: (height: number) => void;
  /** The sheet was dragged down. */
  onDismiss: () => void;
}
