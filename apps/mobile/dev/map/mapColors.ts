export const MAP_COLORS = {
  light: {
    land: "#edf0e8",
    water: "#c2ddf2",
    park: "#d7e7c5",
    street: "#ffffff",
    border: "#b9c0b4",
    label: "#566270"
  },
  dark: {
    land: "#172033",
    water: "#0c2a45",
    park: "#1b3226",
    street: "#28344b",
    border: "#3b4a66",
    label: "#9aa8bd"
  }
} as const;

export type MapColorScheme = keyof typeof MAP_COLORS;
