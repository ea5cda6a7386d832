import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ContactRow } from "@/components/help/ContactRow";
import { QuestionCard } from "@/components/help/QuestionCard";
import { Card, Screen } from "@/components/ui";
import { createStyles, spacing } from "@/theme";
import { goBack } from "@/utilities/navigation/goBack";

export function HelpScreen() {
  const { t } = useTranslation("help");
  const styles = useStyles();
  return (
    <Screen title={t("questions.title")} onBack={goBack}>
      <View style={styles.questions}>
        {t("questions.items", { returnObjects: true }).map((question, index) => (
          <QuestionCard key={question.title} {...question} isInitiallyExpanded={index === 0} />
        ))}
      </View>
      <Card>
        <ContactRow />
      </Card>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ questions: { gap: spacing.sm } }));
