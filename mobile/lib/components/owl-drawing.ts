import { OWL_COLORS } from "@/lib/theme/palettes";

export type OwlMood = "attentive" | "reading" | "happy" | "puzzled" | "sleeping";

const { body, wing, face, breast, iris, pupil, beak, paper, paperLine } = OWL_COLORS;
const STROKE = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';
const EYE_CENTERS_X = [44, 76];

function drawOpenEye(centerX: number, gazeX: number, gazeY: number): string {
  return `<circle cx="${centerX}" cy="44" r="11.5" fill="${iris}"/>
    <circle cx="${centerX + gazeX}" cy="${44 + gazeY}" r="7" fill="${pupil}"/>
    <circle cx="${centerX + gazeX + 2.4}" cy="${41.4 + gazeY}" r="2.2" fill="${paper}"/>`;
}

function drawClosedEye(centerX: number, curvature: number): string {
  return `<path d="M${centerX - 8} 45q8 ${curvature} 16 0" stroke="${pupil}" stroke-width="3.2" ${STROKE}/>`;
}

const EYE_DRAWINGS: Record<OwlMood, (centerX: number) => string> = {
  attentive: (centerX) => drawOpenEye(centerX, centerX < 60 ? 1 : -1, 0),
  reading: (centerX) => drawOpenEye(centerX, centerX < 60 ? 1.5 : -1.5, 3.6),
  puzzled: (centerX) => drawOpenEye(centerX, 2.6, -2.8),
  happy: (centerX) => drawClosedEye(centerX, -11),
  sleeping: (centerX) => drawClosedEye(centerX, 8),
};

const BODY_DRAWING = `
  <path d="M28 52C20 92 30 104 60 104S100 92 92 52Z" fill="${body}"/>
  <ellipse cx="60" cy="84" rx="21" ry="19" fill="${breast}"/>
  <path d="M48 76q4 5 8 0q4 5 8 0q4 5 8 0M52 84q4 5 8 0q4 5 8 0" stroke="${body}" stroke-width="2" ${STROKE}/>`;

const FOLDED_WINGS = `<path d="M27 58C14 70 18 90 30 97C38 86 38 68 27 58ZM93 58C106 70 102 90 90 97C82 86 82 68 93 58Z" fill="${wing}"/>`;
const RAISED_WINGS = `<path d="M32 84C14 84 3 68 3 50C18 52 33 64 32 84ZM88 84C106 84 117 68 117 50C102 52 87 64 88 84Z" fill="${wing}"/>`;

const BOOK_DRAWING = `
  <path d="M60 99C48 92 34 92 22 95L16 112C32 108 48 109 60 115C72 109 88 108 104 112L98 95C86 92 72 92 60 99Z" fill="${paper}" stroke="${wing}" stroke-width="2.5" stroke-linejoin="round"/>
  <path d="M60 101V112M29 99.5q12-2 24 2M27 104.5q13-2 26 2M91 99.5q-12-2-24 2M93 104.5q-13-2-26 2" stroke="${paperLine}" stroke-width="1.6" ${STROKE}/>`;

/** The mascot as SVG markup. The app icon and the splash image are rendered from it too. */
export function drawOwl(mood: OwlMood): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">
    ${BODY_DRAWING}
    ${mood === "happy" ? RAISED_WINGS : FOLDED_WINGS}
    <g transform="rotate(${mood === "puzzled" ? -10 : 0} 60 56)">
      <path d="M60 12C84 12 100 20 100 42S84 69 60 69S20 64 20 42S36 12 60 12Z" fill="${body}"/>
      ${EYE_CENTERS_X.map((centerX) => `<circle cx="${centerX}" cy="44" r="17.5" fill="${face}"/>`).join("")}
      ${EYE_CENTERS_X.map(EYE_DRAWINGS[mood]).join("")}
      <path d="M52 19v2M60 18v2M68 19v2M60 26v2" stroke="${breast}" stroke-width="2.4" ${STROKE}/>
      <path d="M55 51Q60 47 65 51Q63 59 60 62Q57 59 55 51Z" fill="${beak}"/>
    </g>
    ${BOOK_DRAWING}
  </svg>`;
}
