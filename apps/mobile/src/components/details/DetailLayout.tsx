import { useState, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineBanner, PinnedFooter } from "@/components/ui";
import { createStyles, layout, spacing, useIsWideLayout } from "@/theme";

import { DetailTopBar, TOP_BAR_HEIGHT } from "./DetailTopBar";

const HERO_HEIGHTS = { map: 176, poster: 272 };

export interface Hero {
  type: keyof typeof HERO_HEIGHTS;
  /** `height` includes the top inset, since the hero extends under the status bar. */
  render: (height: number) => ReactNode;
}

interface DetailLayoutProps extends PropsWithChildren {
  hero: Hero;
  footer: ReactNode;
  /** Fills the space beside the panel on a wide screen, where it replaces a hero of type `map`. */
  sideMap?: ReactNode;
  /** Shown in the top bar once the hero has scrolled away. */
  title?: string;
  onOpenOptions?: () => void;
}

export function DetailLayout({ hero, footer, sideMap, title, onOpenOptions, children }: DetailLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHero = !isWide || hero.type === "poster";
  const heroHeight = hasHero ? HERO_HEIGHTS[hero.type] : TOP_BAR_HEIGHT;

  return (
    <View style={styles.screen}>
      <View style={isWide ? styles.panel : styles.fill}>
        <DetailTopBar
          isOpaque={isScrolled || !hasHero}
          title={isScrolled ? title : undefined}
          onOpenOptions={onOpenOptions}
        />
        <ScrollView
          // The default would take the first tap from a sheet among `children` while its keyboard is open.
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > heroHeight - TOP_BAR_HEIGHT)
          }
        >
          <View style={{ height: insets.top + heroHeight }}>
            {hasHero && hero.render(insets.top + heroHeight)}
          </View>
          <View style={styles.content}>
            <OfflineBanner />
            {children}
          </View>
        </ScrollView>
        <PinnedFooter>{footer}</PinnedFooter>
      </View>
      {isWide && <View style={styles.sideMap}>{sideMap}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  fill: { flex: 1 },
  panel: { width: layout.panelWidth, borderRightWidth: 1, borderColor: colors.border },
  sideMap: { flex: 1, overflow: "hidden", backgroundColor: colors.surfaceSecondary },
  content: { gap: spacing.lg, padding: layout.gutter, paddingBottom: spacing.xxl }
}));
