import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/theme";
import { palettes } from "@/theme/palettes";

const MINOR_STREET_OFFSETS = [-70, -22, 18, 96, 132, 178, 258, 300, 338, 420, 462, 510, 560];
const MAJOR_STREET_OFFSETS = [56, 216, 378];
const PARKS = [
  { x: 22, y: 184, width: 68, height: 68 },
  { x: 262, y: 102, width: 72, height: 70 },
  { x: 136, y: 344, width: 74, height: 70 }
];

function drawStreetGrid(offsets: number[]): string {
  return offsets.map((offset) => `M${offset} -120V620M-120 ${offset}H620`).join("");
}

/** A drawn town that fills its parent. `isFading` blends its lower edge into the screen's background. */
export function StreetBackdrop({ isFading }: { isFading: boolean }) {
  const { colors, scheme, isDark } = useTheme();
  const gradientId = useId();
  const [parkColor, riverColor] = [palettes[1][scheme].accentSoft, palettes[2][scheme].accentSoft];
  const streetColor = isDark ? colors.skeleton : colors.white;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 480"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.45" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.97" stopColor={colors.background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={480} fill={isDark ? colors.surface : colors.skeleton} fillOpacity={0.75} />
      <G transform="rotate(-13 200 240)">
        {PARKS.map((park) => (
          <Rect key={park.x} {...park} rx={10} fill={parkColor} />
        ))}
        <Path d={drawStreetGrid(MINOR_STREET_OFFSETS)} stroke={streetColor} strokeWidth={2} opacity={0.7} />
        <Path d={drawStreetGrid(MAJOR_STREET_OFFSETS)} stroke={streetColor} strokeWidth={6} />
      </G>
      <Path
        d="M372 -20C300 90 318 170 290 260S236 400 244 500"
        fill="none"
        stroke={riverColor}
        strokeWidth={30}
      />
      {isFading && <Rect width={400} height={482} fill={`url(#${gradientId})`} />}
    </Svg>
  );
}
