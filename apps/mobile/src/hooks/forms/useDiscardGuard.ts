import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useRef } from "react";

import { useSheet } from "@/components/ui";

import { useBrowserExitGuard } from "./useBrowserExitGuard";

/**
 * Holds back every way of leaving the screen (the X, Android's back button, the iOS swipe, the browser's
 * Back) until the user confirms. Returns the props of a `DiscardSheet`.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const preventedAction = useRef<NavigationAction | null>(null);

  useBrowserExitGuard(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    preventedAction.current = data.action;
    sheet.open();
  });

  function resumeNavigation(): void {
    if (preventedAction.current) navigation.dispatch(preventedAction.current);
  }

  return { ...sheet.sheetProps, onDiscard: () => sheet.closeThen(resumeNavigation) };
}
