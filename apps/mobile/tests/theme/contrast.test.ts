import { avatarColors, getColors } from "@/theme/colors";
import { PALETTE_IDS } from "@/theme/palettes";
import { tones } from "@/theme/tones";

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor]
    .map(calculateLuminance)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const textPairs = [
  ...["text", "textMuted", "accentText", "danger", "tournamentText"].flatMap((foreground) =>
    ["background", "surface", "surfaceSecondary"].map((background) => ({ foreground, background }))
  ),
  ...Object.values(tones),
  { foreground: "text", background: "accentSoft" },
  { foreground: "onAccent", background: "accent" },
  { foreground: "onDanger", background: "danger" },
  { foreground: "onTournament", background: "tournament" },
  { foreground: "white", background: "fullGame" }
];

const themes = ["light", "dark"].flatMap((scheme) => PALETTE_IDS.map((paletteId) => [scheme, paletteId]));

it.each(themes)("keeps every text at 4.5:1 or more in the %s theme with palette %d", (scheme, paletteId) => {
  const colors = getColors(scheme, paletteId);

  const weakPairs = textPairs.filter(
    (pair) => calculateContrast(colors[pair.foreground], colors[pair.background]) < 4.5
  );

  expect(weakPairs).toEqual([]);
});

it.each(avatarColors)("keeps initials at 4.5:1 or more on %s", (avatarColor) => {
  expect(calculateContrast(getColors("light", 1).onAvatar, avatarColor)).toBeGreaterThanOrEqual(4.5);
});
