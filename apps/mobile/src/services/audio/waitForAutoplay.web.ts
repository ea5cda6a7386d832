/** Browsers reject playback until the user has interacted with the page. */
export function waitForAutoplay(): Promise<void> {
  return new Promise((resolve) => {
    for (const eventName of ["pointerup", "keyup"]) {
      document.addEventListener(eventName, () => resolve(), { once: true, capture: true });
    }
  });
}
