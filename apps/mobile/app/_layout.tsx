import { RootNavigator } from "@/components/navigation/RootNavigator";
import { AppProviders } from "@/providers/AppProviders";

export { ErrorBoundary } from "@/screens/ErrorScreen";

/** A screen opened by a link has the tabs under it, so Back leads to the map. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
