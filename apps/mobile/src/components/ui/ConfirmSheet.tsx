import type { PropsWithChildren } from "react";

import { Button, type ButtonProps } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import type { SheetLifecycle } from "./useSheetPresence";

interface ConfirmSheetProps extends PropsWithChildren<SheetLifecycle> {
  title: string;
  message: string;
  /** The confirming button, destructive unless its `variant` says otherwise. */
  confirm: ButtonProps;
  dismissLabel: string;
}

export function ConfirmSheet({ message, confirm, dismissLabel, children, ...sheetProps }: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      {children}
      <Button variant="danger" {...confirm} />
      <Button variant="secondary" label={dismissLabel} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
