import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SeasonPreview, SeasonRow } from "@/api/seasonImport";
import { Card, IconTile, Text, type IconName } from "@/components/ui";
import { createStyles, spacing, type Tone } from "@/theme";
import { formatAbsoluteDay, formatTime } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";
import { formatEntryFee } from "@/utilities/format/numbers";
import { describeRowProblem } from "@/utilities/forms/seasonMessages";

export const STATUS_STYLES: Record<SeasonRow["status"], { icon: IconName; tone: Tone }> = {
  valid: { icon: "checkmark", tone: "accent" },
  duplicate: { icon: "checkmark-done", tone: "neutral" },
  invalid: { icon: "alert-circle-outline", tone: "danger" }
};

export function SeasonRowCard({ row, preview }: { row: SeasonRow; preview: SeasonPreview }) {
  const { t } = useTranslation(["seasonImport", "common"]);
  const styles = useStyles();
  const { startAt, format, category, entryFee, entryFeeUnit } = row;
  const start = startAt && { startAt, timeZone: preview.timeZone };
  const rowLabel = t("preview.row", { rowNumber: row.rowNumber });
  const lines = [
    start && `${formatAbsoluteDay(start)}, ${formatTime(start)}`,
    joinFacts(
      format && t(`common:format.${format}`),
      category && t(`common:category.${category}`),
      entryFee !== null && formatEntryFee({ entryFee, entryFeeUnit, currency: preview.currency })
    ),
    row.status === "duplicate" && t("preview.alreadyAnnounced")
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      <IconTile {...STATUS_STYLES[row.status]} />
      <View accessible style={styles.texts}>
        <Text variant="cardTitle">{joinFacts(row.status === "invalid" && rowLabel, row.name)}</Text>
        <Text variant="secondary" color="textMuted">
          {lines.join("\n")}
        </Text>
        {row.problems.length > 0 && (
          <Text variant="secondaryStrong" color="danger" style={styles.problems}>
            {row.problems.map(describeRowProblem).join("\n")}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { flexDirection: "row", marginBottom: spacing.sm },
  texts: { flex: 1 },
  problems: { marginTop: spacing.xs }
}));
