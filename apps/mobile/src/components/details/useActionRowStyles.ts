import { createStyles, getTextScale, spacing } from "@/theme";

const MIN_ACTION_WIDTH = 130;

/** Actions of equal width. With enlarged text, each takes its label's width and wraps only on overflow. */
export const useActionRowStyles = createStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: getTextScale() > 1 ? "auto" : MIN_ACTION_WIDTH,
    paddingHorizontal: spacing.sm
  }
}));
