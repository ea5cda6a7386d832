import { useId } from "react";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { useTheme } from "@/theme";

export function Boule({ size }: { size: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx="35%" cy="28%" r="75%">
          <Stop offset="0" stopColor={colors.steelHighlight} />
          <Stop offset="0.5" stopColor={colors.steel} />
          <Stop offset="1" stopColor={colors.steelShadow} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      <Path
        d="M1.5 40Q50 70 98.5 40M1 56Q50 86 99 56"
        fill="none"
        stroke={colors.steelShadow}
        strokeOpacity={0.6}
        strokeWidth={2.5}
      />
    </Svg>
  );
}
