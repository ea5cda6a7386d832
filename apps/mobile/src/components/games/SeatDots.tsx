import { View } from "react-native";

import { createStyles, radius, spacing } from "@/theme";

const MAX_DOT_COUNT = 8;

interface SeatDotsProps {
  totalPlayers: number;
  freeSeats: number;
}

/** Decorative: one dot a seat, or a bar for a large game. The text beside it states the count. */
export function SeatDots({ totalPlayers, freeSeats }: SeatDotsProps) {
  const styles = useStyles();
  const takenSeats = totalPlayers - freeSeats;
  if (totalPlayers > MAX_DOT_COUNT) {
    return (
      <View aria-hidden style={styles.bar}>
        <View style={[styles.taken, { width: `${(100 * takenSeats) / totalPlayers}%` }]} />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: totalPlayers }, (_, index) => (
        <View key={index} style={[styles.dot, index < takenSeats && styles.taken]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const outline = { height: 11, borderWidth: 1, borderColor: colors.textMuted, borderRadius: radius.pill };
  return {
    dots: { flexDirection: "row", gap: spacing.xs - 1 },
    dot: { ...outline, width: 11 },
    bar: { ...outline, flexDirection: "row", width: 80, overflow: "hidden" },
    taken: { backgroundColor: colors.accentText, borderColor: colors.accentText }
  };
});
