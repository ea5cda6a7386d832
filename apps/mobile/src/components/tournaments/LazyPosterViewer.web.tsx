import { lazy, Suspense, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Modal } from "react-native";

import { createStyles, useTheme } from "@/theme";

const PosterViewer = lazy(async () => ({ default: (await import("./PosterViewer")).PosterViewer }));

/** The viewer is the web app's only user of Reanimated and Gesture Handler, which load with it. */
export function LazyPosterViewer(props: ComponentProps<typeof PosterViewer>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const fallback = (
    <Modal transparent aria-label={t("loading")} onRequestClose={props.onClose}>
      <ActivityIndicator aria-label={t("loading")} size="large" color={colors.white} style={styles.loading} />
    </Modal>
  );
  return (
    <Suspense fallback={fallback}>
      <PosterViewer {...props} />
    </Suspense>
  );
}

const useStyles = createStyles(({ colors }) => ({ loading: { flex: 1, backgroundColor: colors.black } }));
