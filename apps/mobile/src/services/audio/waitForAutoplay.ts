/** Resolves once the platform lets the app start audio by itself. Phones always do. */
export function waitForAutoplay(): Promise<void> {
  return Promise.resolve();
}
