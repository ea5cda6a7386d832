import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createStyles, layout, spacing } from "@/theme";

export interface SummaryActions {
  onOpen: () => void;
  onClose: () => void;
}

interface SummaryLayoutProps extends PropsWithChildren<SummaryActions> {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  /** Join or Follow. */
  primaryAction: ReactNode;
}

export function SummaryLayout(props: SummaryLayoutProps) {
  const { t } = useTranslation(["map", "common"]);
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View
      role="region"
      aria-label={t("summary.label")}
      aria-live="polite"
      testID="summary"
      style={styles.container}
    >
      <View style={styles.header}>
        {props.leading}
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} maxScale={1.3}>
            {props.title}
          </Text>
          <Text variant="secondary" color="textMuted" maxScale={1.5}>
            {props.subtitle}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon="close"
          label={t("common:actions.close")}
          onPress={props.onClose}
          style={styles.close}
        />
      </View>
      <View style={styles.facts}>{props.children}</View>
      {!isOnline && (
        <Text variant="secondary" color="textMuted">
          {t("common:offline.actionDisabled")}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t("summary.details")}
          onPress={props.onOpen}
          style={styles.details}
        />
        <View style={styles.primaryAction}>{props.primaryAction}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { flexGrow: 1, justifyContent: "space-between", gap: spacing.md, padding: layout.gutter },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  close: { alignSelf: "flex-start", margin: -spacing.md, marginTop: -spacing.md + 2 },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  details: { flexGrow: 2 },
  primaryAction: { flexGrow: 5 }
}));
