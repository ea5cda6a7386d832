import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GestureRoot } from "@/components/motion/GestureRoot";
import { SlidingPanel } from "@/components/motion/SlidingPanel";
import { createStyles, layout, radius, spacing, useIsWideLayout } from "@/theme";

import { IconButton } from "./IconButton";
import { ModalWindow } from "./ModalWindow";
import { PinnedFooter } from "./PinnedFooter";
import { SheetScrollView } from "./SheetScrollView";
import { Text } from "./Text";
import { useSheetPresence, type SheetLifecycle } from "./useSheetPresence";

interface SheetProps extends PropsWithChildren<SheetLifecycle> {
  title: string;
  footer?: ReactNode;
}

/** A modal bottom sheet, or a centered dialog on a wide screen. */
export function Sheet({ title, children, footer, ...lifecycle }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { isMounted, unmount } = useSheetPresence(lifecycle.isVisible);

  // A tap outside is the usual way to hide the keyboard, and must not discard the typed text.
  function handleScrimPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else lifecycle.onClose();
  }

  const scrim = (
    <View
      aria-hidden
      testID="sheet-scrim"
      style={styles.scrim}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleScrimPress}
    />
  );
  const header = (
    <>
      {!isWide && <View style={styles.handle} />}
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading" maxScale={1.4} style={styles.title}>
          {title}
        </Text>
        <IconButton label={t("actions.close")} icon="close" variant="plain" onPress={lifecycle.onClose} />
      </View>
    </>
  );
  return (
    <ModalWindow
      transparent
      isVisible={isMounted}
      aria-label={title}
      onRequestClose={lifecycle.onClose}
      onClosed={lifecycle.onClosed}
    >
      <GestureRoot>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={lifecycle.onClose}
          style={[styles.positioner, isWide && styles.centered, { paddingTop: insets.top + spacing.xxl }]}
        >
          <SlidingPanel
            isVisible={lifecycle.isVisible}
            scrim={scrim}
            header={header}
            onDismiss={lifecycle.onClose}
            onExited={unmount}
            style={[styles.panel, isWide && styles.dialog]}
          >
            <SheetScrollView bottomInset={footer ? 0 : insets.bottom}>{children}</SheetScrollView>
            {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
          </SlidingPanel>
        </KeyboardAvoidingView>
      </GestureRoot>
    </ModalWindow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  positioner: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centered: { justifyContent: "center" },
  panel: {
    flexShrink: 1,
    width: "100%",
    overflow: "hidden",
    backgroundColor: colors.background,
    borderTopLeftRadius: spacing.xxl,
    borderTopRightRadius: spacing.xxl
  },
  dialog: { maxWidth: 480, marginBottom: spacing.xxl, paddingTop: spacing.sm, borderRadius: spacing.xxl },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.skeleton
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: layout.gutter,
    paddingRight: spacing.xs
  },
  title: { flex: 1, paddingVertical: spacing.sm }
}));
