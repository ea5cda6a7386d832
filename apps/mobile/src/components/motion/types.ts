// Each component of this directory has a web twin on CSS and pointer events, which keeps
// Reanimated and Gesture Handler (about 180 KB gzipped) out of the web app's first load.
import type { PropsWithChildren, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface PopInProps extends PropsWithChildren {
  /** Read once, on mount. When false, the children appear without animation. */
  isEnabled: boolean;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
}

export interface SwipeAreaProps extends PropsWithChildren {
  onSwipe: (direction: "left" | "right") => void;
  style?: StyleProp<ViewStyle>;
}

export interface SlidingPanelProps extends PropsWithChildren {
  isVisible: boolean;
  /** Fills the parent behind the panel, and fades as the panel slides out. */
  scrim: ReactNode;
  /** The part of the panel that can be dragged. */
  header: ReactNode;
  /** The header was dragged down past the dismissal threshold. */
  onDismiss: () => void;
  /** The exit animation has ended. The function's identity must be stable. */
  onExited: () => void;
  style?: StyleProp<ViewStyle>;
}
