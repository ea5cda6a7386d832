import { View } from "react-native";

import type { PlaceResult } from "@/api/placeSearch";
import { PinFrame, pinShadow } from "@/components/map/PinFrame";
import { Boule } from "@/components/ui";
import type { MapMarker } from "@/services/map/types";
import { createStyles, radius } from "@/theme";

function KnownPitchPin() {
  const styles = useStyles();
  return (
    <PinFrame>
      <View style={styles.circle}>
        <Boule size={24} />
      </View>
    </PinFrame>
  );
}

export function getKnownPitchId({ name, lat, lng }: PlaceResult): string {
  return `${lat},${lng},${name}`;
}

export function createKnownPitchMarker(pitch: PlaceResult): MapMarker {
  return {
    id: getKnownPitchId(pitch),
    coordinates: { lat: pitch.lat, lng: pitch.lng },
    label: pitch.name,
    content: <KnownPitchPin />,
    contentKey: "knownPitch",
    zIndex: 1
  };
}

const useStyles = createStyles(({ colors }) => ({
  circle: { ...pinShadow, padding: 3, borderRadius: radius.pill, backgroundColor: colors.white }
}));
