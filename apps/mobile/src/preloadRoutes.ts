// A phone has one bundle, so only the web twin has routes to preload.
export {};
