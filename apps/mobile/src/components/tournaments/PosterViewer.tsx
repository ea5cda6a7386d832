import { Image, type ImageSource } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui";
import { useZoomGesture } from "@/hooks/tournaments/useZoomGesture";
import { createStyles, layout, spacing } from "@/theme";

interface PosterViewerProps {
  name: string;
  source: ImageSource;
  placeholder: ImageSource;
  onClose: () => void;
}

export function PosterViewer({ name, source, placeholder, onClose }: PosterViewerProps) {
  const { t } = useTranslation(["tournaments", "common"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, zoomStyle, isZoomed, toggleZoom } = useZoomGesture(onClose);
  const label = t("poster.label", { name });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        <View style={[styles.buttons, { top: insets.top + spacing.md }]}>
          <IconButton label={t("common:actions.close")} icon="close" variant="floating" onPress={onClose} />
          <IconButton
            label={t(isZoomed ? "poster.zoomOut" : "poster.zoomIn")}
            icon={isZoomed ? "remove" : "add"}
            variant="floating"
            onPress={toggleZoom}
          />
        </View>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.fill, styles.canvas, zoomStyle]}>
              <Image
                accessible
                accessibilityLabel={label}
                source={source}
                placeholder={placeholder}
                contentFit="contain"
                placeholderContentFit="contain"
                allowDownscaling={false}
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, overflow: "hidden", backgroundColor: colors.black },
  fill: { flex: 1 },
  // A browser would otherwise start dragging the image file.
  canvas: { pointerEvents: "none" },
  buttons: {
    position: "absolute",
    left: layout.gutter,
    right: layout.gutter,
    zIndex: 1,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none"
  }
}));
