// Places a page in front of a simulated phone camera, with CSS transforms and SVG filters.
import { PHOTO_SIZE, type PhotoOptions } from "./photo-options";
import type { Random } from "./random";

/** Tilt and pitch are in degrees, blur and curl in pixels, shadow and noise are opacities. */
const DEFECTS = {
  clean: { tilt: 0.4, pitch: 0, blur: 0.4, curl: 0, shadow: 0.05, shadowEdge: 60, noise: 0.03 },
  phone: { tilt: 6, pitch: 10, blur: 1, curl: 0, shadow: 0.3, shadowEdge: 40, noise: 0.08 },
  hard: { tilt: 9, pitch: 14, blur: 1.4, curl: 70, shadow: 0.55, shadowEdge: 3, noise: 0.14 },
};

export function createCameraScene(pageHtml: string, options: PhotoOptions, random: Random): string {
  const { tilt, pitch, blur, curl, shadow, shadowEdge, noise } = DEFECTS[options.tier];
  const getAngle = (limit: number): string => `${random.getNumber(-limit, limit)}deg`;
  const hasDesk = options.surroundings === "desk";

  return `<style>
    body { margin: 0; overflow: hidden; background: #f6f2e8; }
    .layer { position: absolute; width: ${PHOTO_SIZE.width}px; height: ${PHOTO_SIZE.height}px; }
    .scene { display: grid; place-content: center; perspective: 2600px; filter: blur(${blur}px); }
    .book { filter: url(#curl); transform: rotateX(${getAngle(pitch)}) rotateY(${getAngle(pitch)}) rotate(${getAngle(tilt)}); }
    .shadow { background: linear-gradient(${getAngle(180)}, transparent ${55 - shadowEdge}%, rgb(20 15 5 / ${shadow}) ${55 + shadowEdge}%); }
  </style>
  <svg class="layer">
    <filter id="curl" x="-30%" width="160%" color-interpolation-filters="sRGB">
      <feImage href="${createCurlMap(random.getBoolean(0.5))}" preserveAspectRatio="none" />
      <feDisplacementMap in="SourceGraphic" scale="${2 * curl}" xChannelSelector="R" yChannelSelector="G" />
    </filter>
    <filter id="wood">
      <feTurbulence baseFrequency="0.006 0.09" numOctaves="4" seed="${options.seed}" />
      <feColorMatrix values="0.6 0 0 0 0.1  0.35 0 0 0 0.04  0.15 0 0 0 0.01  0 0 0 0 1" />
    </filter>
    <filter id="noise">
      <feTurbulence type="fractalNoise" baseFrequency="0.7" seed="${options.seed}" />
      <feColorMatrix values="2 0 0 0 -0.8  2 0 0 0 -0.8  2 0 0 0 -0.8  0 0 0 0 1" />
    </filter>
    ${hasDesk ? `<rect width="100%" height="100%" filter="url(#wood)" />` : ""}
  </svg>
  <div class="layer scene"><div class="book">${pageHtml}</div></div>
  <div class="layer shadow"></div>
  <svg class="layer" opacity="${noise}"><rect width="100%" height="100%" filter="url(#noise)" /></svg>`;
}

/** A displacement map whose green channel rises ever faster towards the book's spine. */
function createCurlMap(isSpineOnLeft: boolean): string {
  const stops = Array.from({ length: 21 }, (_, index) => {
    const spineProximity = (isSpineOnLeft ? 20 - index : index) / 16;
    const green = 128 + 127 * Math.min(1, spineProximity ** 7);
    return `<stop offset="${index / 20}" stop-color="rgb(128,${Math.round(green)},0)"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="10"><linearGradient id="g">${stops.join("")}</linearGradient><rect width="1000" height="10" fill="url(#g)"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
