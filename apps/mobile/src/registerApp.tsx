import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ComponentProps } from "react";

import { ServicesProvider } from "@/providers/ServicesProvider";
import type { Services } from "@/services/types";

/** Starts the app with the routes and the services that an entry point hands in. */
export function registerApp(routes: ComponentProps<typeof ExpoRoot>["context"], services: Services): void {
  registerRootComponent(function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  });
}
