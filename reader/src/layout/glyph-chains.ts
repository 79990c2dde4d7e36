import {
  getHeight,
  getVerticalOverlap,
  getWidth,
  type Bounds,
  type VerticalRange,
} from "../image/bounds";
import { findComponents, type Component } from "../image/components";
import type { GrayImage } from "../image/gray-image";
import { findInkThreshold } from "../image/histogram";
import { findBest, getQuantile } from "../statistics";

/** In pixels. Smaller print cannot be read. */
const MIN_GLYPH_SIZE = 7;
const MIN_GLYPH_AREA = 14;
/** How many of a chain's last glyphs define its band. */
const BAND_GLYPH_COUNT = 7;

// In heights of a chain's band.
const MIN_BAND_OVERLAP = 0.55;
const MAX_GLYPH_HEIGHT = 2.7;

type Chain<Glyph> = { glyphs: Glyph[]; band: VerticalRange; right: number };

/** Finds the components whose size allows them to be letters, in any orientation. */
export function findGlyphs(image: GrayImage): Component[] {
  const maxSize = Math.max(image.width, image.height) / 3;
  return findComponents(image, findInkThreshold(image)).filter((component) => {
    const size = Math.max(getWidth(component), getHeight(component));
    return size >= MIN_GLYPH_SIZE && size <= maxSize && component.area >= MIN_GLYPH_AREA;
  });
}

/** The range from the top of the short letters to the baseline. */
export function getBand(glyphs: Bounds[]): VerticalRange {
  const tops = glyphs.map((glyph) => glyph.top);
  const bottoms = glyphs.map((glyph) => glyph.bottom);
  return { top: getQuantile(tops, 0.7), bottom: getQuantile(bottoms, 0.35) };
}

/**
 * Links glyphs from left to right into pieces of text lines, following a gentle curve.
 * `maxGap` is in heights of the chain's band.
 */
export function chainGlyphs<Glyph extends Bounds>(glyphs: Glyph[], maxGap: number): Glyph[][] {
  const chains: Chain<Glyph>[] = [];
  let openChains: Chain<Glyph>[] = [];
  const tallGlyphs = glyphs.filter((glyph) => getHeight(glyph) >= MIN_GLYPH_SIZE);

  for (const glyph of tallGlyphs.sort((a, b) => a.left - b.left)) {
    openChains = openChains.filter(
      ({ band, right }) => glyph.left - right <= maxGap * getHeight(band),
    );
    const candidates = openChains.filter(({ band }) => fitsBand(glyph, band));
    const chain = findBest(
      candidates,
      (candidate) => candidate.glyphs.length * getHeight(candidate.band),
    );
    if (chain) {
      chain.glyphs.push(glyph);
      chain.band = getBand(chain.glyphs.slice(-BAND_GLYPH_COUNT));
      chain.right = Math.max(chain.right, glyph.right);
    } else {
      const newChain = { glyphs: [glyph], band: getBand([glyph]), right: glyph.right };
      chains.push(newChain);
      openChains.push(newChain);
    }
  }
  return chains.map((chain) => chain.glyphs);
}

function fitsBand(glyph: Bounds, band: VerticalRange): boolean {
  return (
    getVerticalOverlap(glyph, band) >= MIN_BAND_OVERLAP * getHeight(band) &&
    getHeight(glyph) <= MAX_GLYPH_HEIGHT * getHeight(band)
  );
}
