import { useCallback, useRef, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";

import { Button, Notice, Screen } from "@/components/ui";
import type { ButtonProps } from "@/components/ui/Button";
import { useDiscardGuard } from "@/hooks/forms/useDiscardGuard";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createStyles, spacing } from "@/theme";
import { goBack } from "@/utilities/navigation/goBack";

import { DiscardSheet } from "./DiscardSheet";
import { FormScrollContext } from "./FormScrollContext";

interface FormScreenProps extends PropsWithChildren {
  title: string;
  hasUnsavedChanges: boolean;
  submitButton: ButtonProps;
  /** False when the child is a list that scrolls and pads itself. */
  isScrollable?: boolean;
}

/** A screen with an X that asks before discarding, and a pinned submit button that is disabled offline. */
export function FormScreen({
  title,
  hasUnsavedChanges,
  submitButton,
  isScrollable = true,
  children
}: FormScreenProps) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const discardSheetProps = useDiscardGuard(hasUnsavedChanges);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((field: View | null) => {
    if (!contentRef.current) return;
    field?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }, []);

  const footer = (
    <>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t("offline")} />}
      <Button {...submitButton} isDisabled={!isOnline || submitButton.isDisabled} />
    </>
  );
  return (
    <>
      <Screen
        title={title}
        onClose={goBack}
        footer={footer}
        isScrollable={isScrollable}
        scrollViewRef={scrollViewRef}
      >
        <View ref={contentRef} collapsable={false} style={isScrollable ? styles.fields : styles.list}>
          <FormScrollContext value={scrollToField}>{children}</FormScrollContext>
        </View>
      </Screen>
      <DiscardSheet {...discardSheetProps} />
    </>
  );
}

const useStyles = createStyles(() => ({ fields: { gap: spacing.xl }, list: { flex: 1 } }));
