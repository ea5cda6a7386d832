import { useState } from "react";

import { Card, Icon, Text, Touchable } from "@/components/ui";
import { createStyles, spacing, touchTarget } from "@/theme";

interface QuestionCardProps {
  title: string;
  text: string;
  isInitiallyExpanded: boolean;
}

export function QuestionCard({ title, text, isInitiallyExpanded }: QuestionCardProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Text color="textMuted" style={styles.answer}>
          {text}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: 0, padding: 0 },
  question: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTarget.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  title: { flex: 1 },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }
}));
