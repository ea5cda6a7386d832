import type { PropsWithChildren, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, layout, spacing } from "@/theme";

import { PinnedFooter } from "./PinnedFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

interface ScreenProps extends PropsWithChildren<ScreenHeaderProps> {
  footer?: ReactNode;
  /** False when the child is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
}

/** A header, a column of content and an optional pinned footer, clear of system bars and the keyboard. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  scrollViewRef,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.scrollContent,
            { paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) }
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fixedContent]}>{children}</View>
      )}
      {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { alignSelf: "center", width: "100%", maxWidth: layout.contentMaxWidth },
  scrollContent: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: layout.gutter, paddingTop: spacing.sm },
  fixedContent: { flex: 1 }
}));
