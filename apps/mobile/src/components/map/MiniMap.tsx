import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { createStyles } from "@/theme";
import type { Coordinates } from "@/utilities/geo/coordinates";
import { ZOOM } from "@/utilities/map/viewport";

import { MapCanvas } from "./MapCanvas";

interface MiniMapProps extends PropsWithChildren {
  center: Coordinates;
  height: number;
}

/** A static map of a pitch's surroundings. `children` is drawn at its center. */
export function MiniMap({ center: { lat, lng }, height, children }: MiniMapProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }]}>
      <MapCanvas
        key={`${lat},${lng}`}
        isStatic
        initialCamera={{ center: { lat, lng }, zoom: ZOOM.neighborhood }}
      />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
    backgroundColor: colors.surfaceSecondary
  }
}));
