import { View } from "react-native";

import { createStyles, radius } from "@/theme";
import { avatarColors } from "@/theme/colors";

import { Text } from "./Text";

interface AvatarProps {
  name: string;
  size?: number;
}

/** "Camille" gives "CA"; "Jean Moulin" gives "JM". */
function getInitials(name: string): string {
  const [firstWord = [], secondWord] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word]);
  const letters = secondWord ? [firstWord[0], secondWord[0]] : firstWord.slice(0, 2);
  return letters.join("").toUpperCase();
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce(
    (sum, character, index) => sum + character.charCodeAt(0) * (index + 1),
    0
  );
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ name, size = 52 }: AvatarProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}
    >
      <Text variant={size < 48 ? "secondaryStrong" : "subheading"} color="onAvatar" maxScale={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill }
}));
