import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui";
import { createStyles, spacing, useIsWideLayout } from "@/theme";

import { WelcomeArtwork } from "./WelcomeArtwork";

interface WelcomeLayoutProps extends PropsWithChildren {
  scene: ReactNode;
  textAreaHeight?: number;
  title: string;
  message: string;
  footer: ReactNode;
}

export function WelcomeLayout({
  scene,
  textAreaHeight,
  title,
  message,
  footer,
  children
}: WelcomeLayoutProps) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const artwork = <WelcomeArtwork textAreaHeight={textAreaHeight}>{scene}</WelcomeArtwork>;
  return (
    <View style={styles.screen}>
      {isWide && artwork}
      <View style={[styles.column, isWide && styles.wideColumn]}>
        {/* The tab stop lets a keyboard scroll text that contains no control. */}
        <ScrollView tabIndex={0} bounces={false} style={[styles.scroll, isWide && styles.wideScroll]}>
          {!isWide && artwork}
          <View style={styles.texts}>
            <Text role="heading" aria-level={1} aria-live="polite" variant="display" maxScale={1.3}>
              {title}
            </Text>
            <Text variant="lead" color="textMuted">
              {message}
            </Text>
            {children}
          </View>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.xxl) }]}>{footer}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  column: { flex: 1 },
  wideColumn: { justifyContent: "center", maxWidth: 430, marginHorizontal: "auto" },
  // A browser would otherwise cancel a horizontal swipe that starts in the scroll view.
  scroll: { touchAction: "pan-y pinch-zoom" },
  wideScroll: { flexGrow: 0 },
  texts: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingTop: spacing.sm }
}));
