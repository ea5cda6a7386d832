export const seasonImport = {};
