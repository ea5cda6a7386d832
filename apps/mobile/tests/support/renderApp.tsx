import { act, renderRouter } from "expo-router/testing-library";

import { ServicesProvider } from "@/providers/ServicesProvider";
import type { Services } from "@/services/types";
import { hydrateDeviceStores } from "@/stores/hydrateDeviceStores";
import { startSession } from "@/stores/sessionStore";
import { updateSettings, type Settings } from "@/stores/settingsStore";

import { createInMemoryApi, type InMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { SAMPLE_NOW } from "../../dev/inMemoryApi/factories";
import { SESSION_TOKEN } from "../../dev/inMemoryApi/routes/account";
import { createTestServices } from "./createTestServices";

interface RenderAppOptions {
  url?: string;
  api?: InMemoryApi;
  isSignedIn?: boolean;
  settings?: Partial<Settings>;
  services?: Partial<Services>;
  /** Arranges the device stores, which are at their stored or default values when it runs. */
  arrangeStores?: () => void;
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Starts the whole app on a clock frozen at `SAMPLE_NOW`, after the welcome screen.
 * Storage lasts for the test, so unmounting and calling this again is a cold start.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = "/", api = createInMemoryApi(), isSignedIn = false } = options;
  jest.useFakeTimers({ now: SAMPLE_NOW });
  await hydrateDeviceStores();
  updateSettings({ hasSeenWelcome: true, ...options.settings });
  options.arrangeStores?.();
  if (isSignedIn) await startSession(SESSION_TOKEN, api.state.profile);

  const services = createTestServices(api, options.services);
  const view = renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>
  });
  await advanceTime(0);
  return { ...view, api, services };
}
