import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ContactRow } from "@/components/help/ContactRow";
import { Card, Notice, Screen, Text } from "@/components/ui";
import { createStyles, spacing } from "@/theme";
import { goBack } from "@/utilities/navigation/goBack";

export function PrivacyScreen() {
  const { t } = useTranslation("help");
  const styles = useStyles();
  return (
    <Screen title={t("privacy.title")} onBack={goBack}>
      <Notice
        icon="shield-checkmark"
        tone="accent"
        title={t("privacy.summaryTitle")}
        message={t("privacy.summary")}
      />
      {t("privacy.items", { returnObjects: true }).map(({ title, text }) => (
        <View key={title} style={styles.section}>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          <Text color="textMuted">{text}</Text>
        </View>
      ))}
      <Card>
        <ContactRow />
      </Card>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ section: { gap: spacing.xs } }));
