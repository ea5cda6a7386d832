import { Image } from "expo-image";
import { use } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import { MarkerRedrawContext } from "@/services/map/overlays";
import { createStyles, radius } from "@/theme";

import { PinFrame, pinShadow } from "./PinFrame";

interface TournamentPinProps {
  /** Relative to the API's origin. */
  thumbnailUrl: string | null;
  isSelected?: boolean;
}

export function TournamentPin({ thumbnailUrl, isSelected = false }: TournamentPinProps) {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const redrawMarker = use(MarkerRedrawContext);
  // Behind a poster, it shows until the image has loaded, or if it never does.
  const trophy = <Icon name="trophy" size={isSelected ? 26 : 20} color="onTournament" />;

  if (!thumbnailUrl) {
    return (
      <PinFrame>
        <View style={[styles.shape, styles.circle, isSelected && styles.selectedCircle]}>{trophy}</View>
      </PinFrame>
    );
  }
  return (
    <PinFrame>
      <View style={[styles.shape, styles.poster, isSelected && styles.selectedPoster]}>
        {trophy}
        <Image
          accessibilityLabel=""
          source={`${apiUrl}${thumbnailUrl}`}
          style={styles.image}
          onDisplay={redrawMarker}
        />
      </View>
      <View style={[styles.shape, styles.badge]}>
        <Icon name="trophy" size={13} color="onTournament" />
      </View>
    </PinFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  shape: {
    ...pinShadow,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.tournament,
    borderRadius: radius.pill
  },
  circle: { width: 40, height: 40, borderWidth: 3, borderColor: colors.white },
  selectedCircle: { width: 54, height: 54, borderWidth: 4 },
  poster: { width: 44, height: 58, margin: 4, borderRadius: radius.md },
  selectedPoster: { width: 60, height: 80 },
  image: { ...StyleSheet.absoluteFill, margin: 3, borderRadius: radius.md - 3 },
  badge: { position: "absolute", top: 2, right: 2, width: 23, height: 23 }
}));
