import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/client";
import type { SeasonPreview, SeasonRow } from "@/api/seasonImport";
import { Badge, Notice, Section, SegmentedControl, Text } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

import { STATUS_STYLES } from "./SeasonRowCard";

const STATUSES = ["valid", "duplicate", "invalid"] as const;
const DATE_ORDERS = ["day_first", "month_first"] as const;

export function countRows({ rows }: SeasonPreview, status: SeasonRow["status"]): number {
  return rows.filter((row) => row.status === status).length;
}

interface SeasonSummaryProps {
  preview: SeasonPreview;
  onChangeDateOrder: (dateOrder: Schemas["DateOrder"]) => void;
}

export function SeasonSummary({ preview, onChangeDateOrder }: SeasonSummaryProps) {
  const { t } = useTranslation("seasonImport", { keyPrefix: "preview" });
  const styles = useStyles();
  return (
    <>
      {preview.dateOrder && (
        <Section title={t("dateOrder")}>
          <SegmentedControl
            label={t("dateOrder")}
            options={DATE_ORDERS.map((value) => ({ value, label: t(value) }))}
            value={preview.dateOrder}
            onChange={onChangeDateOrder}
          />
        </Section>
      )}
      {preview.ignoredColumns.length > 0 && (
        <Notice
          icon="eye-off-outline"
          message={t("ignoredColumns", { columns: preview.ignoredColumns.join(", ") })}
        />
      )}
      <View style={styles.badges}>
        {STATUSES.filter((status) => countRows(preview, status) > 0).map((status) => (
          <Badge
            key={status}
            {...STATUS_STYLES[status]}
            label={t(status, { count: countRows(preview, status) })}
          />
        ))}
      </View>
      {countRows(preview, "invalid") > 0 && (
        <Text variant="secondary" color="textMuted">
          {t("invalidHint")}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm }
}));
