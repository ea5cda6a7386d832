/** Only a browser can unload the page; see the web file. */
export function useUnloadWarning(_isEnabled: boolean): void {}
