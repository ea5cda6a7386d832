import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

export function ResultsToggle({ isExpanded, onPress }: { isExpanded: boolean; onPress: () => void }) {
  const { t } = useTranslation("map");
  const styles = useStyles();
  return (
    <IconButton
      variant="plain"
      icon={isExpanded ? "chevron-down" : "chevron-up"}
      label={t(isExpanded ? "results.collapse" : "results.expand")}
      onPress={onPress}
      style={styles.toggle}
    />
  );
}

const useStyles = createStyles(() => ({ toggle: { marginRight: -spacing.md } }));
