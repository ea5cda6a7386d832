// Browsers have the whole Intl API, so the web bundle leaves the polyfills out.
export {};
