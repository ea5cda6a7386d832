import { usePathname } from "expo-router";
import { useState, type PropsWithChildren } from "react";

import { useSettingsStore } from "@/stores/settingsStore";

import { WelcomeFlow } from "./WelcomeFlow";

/** Shows Welcome instead of the tabs on the first launch. A launch from a link leaves it for the next one. */
export function WelcomeGate({ children }: PropsWithChildren) {
  const hasSeenWelcome = useSettingsStore((settings) => settings.hasSeenWelcome);
  const [launchPath] = useState(usePathname());
  return hasSeenWelcome || launchPath !== "/" ? children : <WelcomeFlow />;
}
