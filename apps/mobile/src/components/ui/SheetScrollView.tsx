import { useEffect, useRef, type PropsWithChildren } from "react";
import { Keyboard, ScrollView, TextInput, View } from "react-native";

import { createStyles, layout, spacing } from "@/theme";

/** Keeps the label above an input in view. */
const LABEL_HEIGHT = 32;

/** The keyboard shrinks a sheet after its input took the focus, so this scrolls that input back into view. */
export function SheetScrollView({ bottomInset, children }: PropsWithChildren<{ bottomInset: number }>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - LABEL_HEIGHT })
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  content: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingTop: spacing.xs }
}));
