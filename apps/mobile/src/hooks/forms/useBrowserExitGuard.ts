/** A phone has no reload and no browser history; see the web file. */
export function useBrowserExitGuard(_isEnabled: boolean): void {}
