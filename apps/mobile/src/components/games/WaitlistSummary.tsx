import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

export function WaitlistSummary({ waitlistCount }: { waitlistCount: number }) {
  const { t } = useTranslation("games");
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <ListRow
        icon="hourglass-outline"
        tone="tournament"
        title={waitlistCount > 0 ? t("waitlist.count", { count: waitlistCount }) : t("waitlist.empty")}
        subtitle={t("waitlist.rule")}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border }
}));
