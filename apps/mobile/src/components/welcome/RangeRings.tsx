import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/theme";

import { SCENE_SIZE } from "./SceneElement";

const CENTER = SCENE_SIZE / 2;

/** Concentric discs around the center of a scene. */
export function RangeRings({ radii }: { radii: number[] }) {
  const { colors } = useTheme();
  return (
    <Svg width={SCENE_SIZE} height={SCENE_SIZE}>
      {radii.map((ringRadius) => (
        <Circle
          key={ringRadius}
          cx={CENTER}
          cy={CENTER}
          r={ringRadius}
          fill={colors.accent}
          fillOpacity={0.1}
          stroke={colors.accent}
          strokeOpacity={0.4}
        />
      ))}
    </Svg>
  );
}
