import { use, useImperativeHandle, useRef, type PropsWithChildren } from "react";
import type { RefCallBack } from "react-hook-form";
import { View } from "react-native";

import { FieldError, SectionLabel } from "@/components/ui";
import { createStyles, spacing } from "@/theme";

import { FormScrollContext } from "./FormScrollContext";

interface FieldSectionProps extends PropsWithChildren {
  title?: string;
  /** The controller's ref. The form calls `focus` on it for the first invalid field. */
  ref: RefCallBack;
  error: string | undefined;
}

/** The label and the error of a field that is not a text input. It scrolls into view when it is refused. */
export function FieldSection({ title, ref, error, children }: FieldSectionProps) {
  const styles = useStyles();
  const scrollToField = use(FormScrollContext);
  const sectionRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => scrollToField(sectionRef.current) }), [scrollToField]);
  return (
    <View ref={sectionRef} collapsable={false} style={styles.section}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(() => ({ section: { gap: spacing.sm } }));
