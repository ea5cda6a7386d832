import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { goBack } from "@/utilities/navigation/goBack";

/** The part of the Navigation API that is used here. TypeScript's DOM library does not declare it. */
type NavigateEvent = Event & { navigationType: string; userInitiated: boolean };
type WindowWithNavigation = Window & { navigation?: EventTarget };

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** expo-router emits no `beforeRemove` for the browser's Back, so that is replaced with the app's own. */
function replaceBrowserBack(event: Event): void {
  const { navigationType, userInitiated, cancelable } = event as NavigateEvent;
  if (navigationType !== "traverse" || !userInitiated || !cancelable) return;
  event.preventDefault();
  goBack();
}

/** Makes the browser ask before it reloads or closes the page, and routes its Back through the guard. */
export function useBrowserExitGuard(isEnabled: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener("beforeunload", preventUnload, options);
    if (isFocused)
      (window as WindowWithNavigation).navigation?.addEventListener("navigate", replaceBrowserBack, options);
    return () => controller.abort();
  }, [isEnabled, isFocused]);
}
