import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import { createStyles, radius } from "@/theme";

/** Decorative. The trophy shows when there is no poster, and until it has loaded. */
export function PosterThumbnail({ thumbnailUrl }: { thumbnailUrl: string | null }) {
  const { apiUrl } = useServices();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name="trophy" size={26} color="tournamentText" />
      {thumbnailUrl ? (
        <Image
          source={{ uri: apiUrl + thumbnailUrl }}
          recyclingKey={thumbnailUrl}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    width: 58,
    height: 72,
    overflow: "hidden",
    borderRadius: radius.md,
    backgroundColor: colors.tournamentSoft
  }
}));
