import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, IconTile, Section, Text } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

const CONSEQUENCES = [
  { key: "profile", icon: "person-remove-outline" },
  { key: "organized", icon: "calendar-clear-outline" },
  { key: "joined", icon: "notifications-off-outline" },
  { key: "device", icon: "bookmark-outline" }
] as const;

export function DeletionConsequences() {
  const { t } = useTranslation("account");
  const styles = useStyles();
  return (
    <Section title={t("deletion.consequencesTitle")}>
      <Card>
        {CONSEQUENCES.map(({ key, icon }) => (
          <View key={key} style={styles.row}>
            <IconTile icon={icon} tone="neutral" />
            <Text style={styles.text}>{t(`deletion.consequences.${key}`)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 }
}));
