import { createStyles, getTextScale, spacing } from "@/theme";

const MIN_ACTION_WIDTH = 130;

/** Actions of equal size, side by side, or stacked when the text is large. */
export const useActionRowStyles = createStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_ACTION_WIDTH * getTextScale(),
    paddingHorizontal: spacing.sm
  }
}));
