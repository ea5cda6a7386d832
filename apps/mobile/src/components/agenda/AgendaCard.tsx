import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GameCard } from "@/components/games/GameCard";
import { TournamentCard } from "@/components/tournaments/TournamentCard";
import { Badge, type IconName } from "@/components/ui";
import { createStyles, spacing, type Tone } from "@/theme";
import { getDetail, type AgendaItem } from "@/utilities/agenda/agendaItem";
import { formatTime, formatTimeZoneHint } from "@/utilities/format/dates";
import { joinFacts } from "@/utilities/format/joinFacts";

const tonesByRole: Record<AgendaItem["role"], Tone> = {
  organizing: "strong",
  joined: "accent",
  waiting: "neutral",
  following: "tournament",
  removed: "danger"
};

const marksByChange: Record<AgendaItem["unseenChanges"][number], { icon: IconName; tone: Tone }> = {
  cancelled: { icon: "close-circle", tone: "danger" },
  removed: { icon: "person-remove", tone: "danger" },
  time_changed: { icon: "time", tone: "tournament" },
  pitch_changed: { icon: "location", tone: "tournament" },
  promoted: { icon: "checkmark-circle", tone: "accent" },
  seat_available: { icon: "flash", tone: "accent" }
};

/** The card's title already names the pitch. */
function removePitchName({ address, pitchName }: { address: string; pitchName: string }): string {
  return address
    .split(", ")
    .filter((part) => part !== pitchName)
    .join(", ");
}

export function AgendaCard({ item, onPress }: { item: AgendaItem; onPress: () => void }) {
  const { t } = useTranslation(["agenda", "common"]);
  const styles = useStyles();
  const detail = getDetail(item);
  const isCancelled = detail.status === "cancelled";
  const position = item.kind === "game" ? item.game.waitlistPosition : null;
  const cardProps = {
    onPress,
    isCancelled,
    subtitle: joinFacts(
      item.kind === "tournament" && formatTime(detail),
      formatTimeZoneHint(detail) && t("localTime"),
      t(`common:format.${detail.format}`),
      item.kind === "game" ? removePitchName(item.game) : detail.address
    ),
    badge: isCancelled ? (
      <Badge label={t("cancelled")} tone="danger" />
    ) : (
      <Badge label={t(`roles.${item.role}`, { position })} tone={tonesByRole[item.role]} />
    ),
    footer: item.unseenChanges.length > 0 && (
      <View style={styles.changes}>
        {item.unseenChanges.map((change) => (
          <Badge key={change} label={t(`changes.${change}`)} {...marksByChange[change]} />
        ))}
      </View>
    )
  };
  if (item.kind === "game") return <GameCard game={item.game} {...cardProps} />;
  return <TournamentCard tournament={item.tournament} {...cardProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  changes: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border
  }
}));
