const JACK_COLOR = "#adff2f";
const BOULE = 'cx="43" cy="46" r="36"';
const JACK = 'cx="83" cy="76" r="11"';
const GROOVES = `
  <g fill="none" transform="rotate(-24 43 46)">
    <path d="M3 36 Q43 62 83 36" />
    <path d="M3 47 Q43 73 83 47" />
  </g>`;

/** The mark in a 100 by 100 box: a steel boule beside a lime jack. */
export const COLOR_MARK = `
  <radialGradient id="steel" cx="0.34" cy="0.28" r="0.85">
    <stop offset="0" stop-color="#ffffff" />
    <stop offset="0.22" stop-color="#dbe3ee" />
    <stop offset="0.58" stop-color="#8b9bb2" />
    <stop offset="0.86" stop-color="#475569" />
    <stop offset="1" stop-color="#5b6b82" />
  </radialGradient>
  <radialGradient id="jack" cx="0.35" cy="0.3" r="0.8">
    <stop offset="0" stop-color="#ecfccb" />
    <stop offset="0.4" stop-color="${JACK_COLOR}" />
    <stop offset="1" stop-color="#65a30d" />
  </radialGradient>
  <clipPath id="boule"><circle ${BOULE} /></clipPath>
  <circle ${BOULE} fill="url(#steel)" />
  <g clip-path="url(#boule)" stroke="#1e293b" stroke-opacity="0.55" stroke-width="2.2">${GROOVES}</g>
  <circle ${JACK} fill="url(#jack)" />`;

/** White on transparent, because Android tints notification and themed icons by their alpha channel. */
export const SILHOUETTE_MARK = `
  <mask id="grooves">
    <circle ${BOULE} fill="white" />
    <g stroke="black" stroke-width="4.5">${GROOVES}</g>
  </mask>
  <circle ${BOULE} fill="white" mask="url(#grooves)" />
  <circle ${JACK} fill="white" />`;

export interface IconDesign {
  mark: string;
  /** Side of the mark's box as a fraction of the icon's side. */
  markScale: number;
  /** Corner radius of the slate background, in percent of the icon's side. Absent for a transparent icon. */
  backgroundRadius?: number;
}

export function drawIcon({ mark, markScale, backgroundRadius }: IconDesign, sizePixels: number): string {
  const markOffset = (100 - 100 * markScale) / 2;
  const background =
    backgroundRadius === undefined
      ? ""
      : `<rect width="100" height="100" rx="${backgroundRadius}" fill="#0f172a" />`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePixels}" height="${sizePixels}">
      ${background}
      <g transform="translate(${markOffset} ${markOffset + 3 * markScale}) scale(${markScale})">${mark}</g>
    </svg>`;
}
