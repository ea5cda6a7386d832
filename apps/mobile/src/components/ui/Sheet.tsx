import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, layout, radius, spacing, useIsWideLayout } from "@/theme";

import { IconButton } from "./IconButton";
import { PinnedFooter } from "./PinnedFooter";
import { Text } from "./Text";
import { useSheetMotion, type SheetLifecycle } from "./useSheetMotion";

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
  const { isMounted, dragGesture, panelStyle, scrimStyle } = useSheetMotion(lifecycle);
  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={lifecycle.onClose}
    >
      <GestureHandlerRootView>
        <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={lifecycle.onClose}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.positioner, isWide && styles.centered, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Animated.View style={[styles.panel, isWide && styles.dialog, panelStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                {!isWide && <View style={styles.handle} />}
                <View style={styles.header}>
                  <Text role="heading" aria-level={2} variant="heading" maxScale={1.4} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton
                    label={t("actions.close")}
                    icon="close"
                    variant="plain"
                    onPress={lifecycle.onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) }
              ]}
            >
              {children}
            </ScrollView>
            {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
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
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingTop: spacing.xs }
}));
