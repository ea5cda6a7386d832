import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles, spacing, touchTarget, type Tone } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** A fact on a detail screen, an option in a sheet or a link in a card. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, hasChevron, onPress, isDisabled } = props;
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="cardTitle" color={tone === "danger" ? "danger" : "text"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={20} color="textMuted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: touchTarget.secondary },
  texts: { flex: 1 }
}));
