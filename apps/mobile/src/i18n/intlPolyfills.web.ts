/** Browsers have the whole Intl API, so the web bundle leaves the polyfills and their data out. */
export function loadDateLocaleData(_locale: string): void {}
