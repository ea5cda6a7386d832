import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Touchable } from "@/components/ui";
import { useServices } from "@/providers/ServicesProvider";
import { createStyles, floatingShadow, layout, radius, spacing, touchTarget } from "@/theme";

import { LazyPosterViewer } from "./LazyPosterViewer";

/** An upright A4 sheet, assumed until the image has loaded. */
const DEFAULT_ASPECT_RATIO = 210 / 297;
const TOP_BAR_BUTTON_WIDTH = layout.gutter + touchTarget.secondary + spacing.sm;

interface PosterHeroProps {
  name: string;
  posterUrl: string;
  thumbnailUrl: string;
  height: number;
}

/** The poster over a blurred copy of itself. A tap opens it full screen. */
export function PosterHero({ name, posterUrl, thumbnailUrl, height }: PosterHeroProps) {
  const { t } = useTranslation("tournaments");
  const styles = useStyles();
  const { apiUrl } = useServices();
  const topPadding = useSafeAreaInsets().top + spacing.lg;
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const posterWidth = (height - topPadding - spacing.lg) * aspectRatio;
  const sources = { source: { uri: apiUrl + posterUrl }, placeholder: { uri: apiUrl + thumbnailUrl } };
  return (
    <>
      <Touchable
        aria-label={t("poster.open")}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.hero, { height, paddingTop: topPadding }]}
      >
        <Image accessibilityLabel="" source={sources.placeholder} blurRadius={28} style={styles.backdrop} />
        <View style={styles.tint} />
        <View style={[styles.frame, { width: posterWidth, aspectRatio }]}>
          <Icon name="trophy" size={48} color="tournamentText" />
          <Image
            {...sources}
            accessibilityLabel=""
            placeholderContentFit="cover"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={styles.poster}
          />
        </View>
        <View style={styles.expandHint}>
          <Icon name="expand" size={18} color="white" />
        </View>
      </Touchable>
      {isViewerOpen && <LazyPosterViewer name={name} {...sources} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: TOP_BAR_BUTTON_WIDTH,
    paddingBottom: spacing.lg,
    overflow: "hidden",
    backgroundColor: colors.surfaceSecondary
  },
  // Scaled so that the blur's transparent edges lie outside the hero.
  backdrop: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.4 }] },
  // Keeps the status bar legible over any poster.
  tint: { ...StyleSheet.absoluteFill, backgroundColor: colors.background, opacity: 0.35 },
  frame: {
    ...floatingShadow,
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    borderRadius: radius.md,
    backgroundColor: colors.tournamentSoft
  },
  poster: { ...StyleSheet.absoluteFill, borderRadius: radius.md },
  expandHint: {
    position: "absolute",
    right: layout.gutter,
    bottom: spacing.lg,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim
  }
}));
