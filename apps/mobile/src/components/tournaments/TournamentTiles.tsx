import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TournamentDetail } from "@/api/tournaments";
import { Card, Text } from "@/components/ui";
import { createStyles, spacing } from "@/theme";
import { formatEntryFee } from "@/utilities/format/numbers";

export function TournamentTiles({ tournament }: { tournament: TournamentDetail }) {
  const { t } = useTranslation(["tournaments", "common"]);
  const styles = useStyles();
  const tiles = [
    { label: t("facts.format"), value: t(`common:format.${tournament.format}`) },
    { label: t("facts.category"), value: t(`common:category.${tournament.category}`) },
    { label: t("facts.entryFee"), value: formatEntryFee(tournament) }
  ];
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value }) => (
        <Card key={label} style={styles.tile}>
          <View accessible>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="cardTitle">{value}</Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: "28%", maxWidth: "100%", paddingVertical: 10 }
}));
