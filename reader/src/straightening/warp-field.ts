// Models perspective and page curl as one smooth vertical displacement, interpolated on a grid.
import {
  getCenterX,
  getCenterY,
  getEnclosingBounds,
  getHeight,
  getWidth,
  type Bounds,
} from "../image/bounds";

import { clamp } from "../statistics";
import { evaluateTerms, solveLeastSquares, type Equation, type Terms } from "./linear-system";

const COLUMN_COUNT = 28;
const ROW_COUNT = 5;
// In glyph heights. A finer grid would follow single letters when the photo has little text.
const MIN_GRID_WIDTH = 60;
const MIN_GRID_HEIGHT = 20;
/** Each glyph is compared with those that follow it at these distances in its chain. */
const PAIR_STEPS = [1, 3, 8];
const HORIZONTAL_STIFFNESS = 0.5;
const VERTICAL_STIFFNESS = 2;
const TWIST_STIFFNESS = 0.3;
/** The residual, in glyph heights, at which a pair counts half in each round of the fit. */
const RESIDUAL_SCALES = [1, 0.25, 0.12, 0.07];

/** How far the text line through (x, y) lies below its straight course there, in pixels. */
export type WarpField = (x: number, y: number) => number;

/** Fits the field that puts the glyphs of each chain on one horizontal baseline. */
export function fitWarpField(chains: Bounds[][], glyphHeight: number): WarpField {
  const bounds = getEnclosingBounds(chains.flat());
  bounds.right = Math.max(bounds.right, bounds.left + MIN_GRID_WIDTH * glyphHeight);
  bounds.bottom = Math.max(bounds.bottom, bounds.top + MIN_GRID_HEIGHT * glyphHeight);
  const baselineEquations = chains.flatMap((chain) => createBaselineEquations(chain, bounds));
  const smoothnessEquations = createSmoothnessEquations();

  // Iterative reweighting discounts the pairs in which one glyph has a descender.
  let gridValues: number[] = [];
  for (const scale of RESIDUAL_SCALES) {
    const weightedEquations = baselineEquations.map(({ terms, target, weight }) => {
      const residual = (target - evaluateTerms(terms, gridValues)) / (scale * glyphHeight);
      return { terms, target, weight: weight / (1 + residual ** 2) };
    });
    gridValues = solveLeastSquares(
      [...weightedEquations, ...smoothnessEquations],
      COLUMN_COUNT * ROW_COUNT,
    );
  }
  return (x, y) => evaluateTerms(getInterpolationTerms(x, y, bounds), gridValues);
}

function getNodeIndex(column: number, row: number): number {
  return row * COLUMN_COUNT + column;
}

/** The bilinear weights of the four grid nodes around (x, y); it extrapolates beyond `bounds`. */
function getInterpolationTerms(x: number, y: number, bounds: Bounds): Terms {
  const gridX = ((x - bounds.left) / getWidth(bounds)) * (COLUMN_COUNT - 1);
  const gridY = clamp((y - bounds.top) / getHeight(bounds), 0, 1) * (ROW_COUNT - 1);
  const column = clamp(Math.floor(gridX), 0, COLUMN_COUNT - 2);
  const row = clamp(Math.floor(gridY), 0, ROW_COUNT - 2);
  const [fractionX, fractionY] = [gridX - column, gridY - row];
  return [
    [getNodeIndex(column, row), (1 - fractionX) * (1 - fractionY)],
    [getNodeIndex(column + 1, row), fractionX * (1 - fractionY)],
    [getNodeIndex(column, row + 1), (1 - fractionX) * fractionY],
    [getNodeIndex(column + 1, row + 1), fractionX * fractionY],
  ];
}

function createBaselineEquations(chain: Bounds[], bounds: Bounds): Equation[] {
  const getTerms = (glyph: Bounds): Terms =>
    getInterpolationTerms(getCenterX(glyph), getCenterY(glyph), bounds);

  return chain.flatMap((first, index) =>
    PAIR_STEPS.flatMap((step) => {
      const second = chain[index + step];
      if (!second) return [];
      const negatedTerms: Terms = getTerms(first).map(([node, weight]) => [node, -weight]);
      // Glyphs of equal height usually end at the same level.
      const heights = [getHeight(first), getHeight(second)];
      const weight = (Math.min(...heights) / Math.max(...heights)) ** 4;
      return [
        {
          terms: [...getTerms(second), ...negatedTerms],
          target: second.bottom - first.bottom,
          weight,
        },
      ];
    }),
  );
}

/** Penalizes bending and twisting, and pins the middle column, so that every node is determined. */
function createSmoothnessEquations(): Equation[] {
  const equations: Equation[] = [];

  function addPenalty(nodes: number[], coefficients: number[], weight: number): void {
    const terms: Terms = nodes.map((node, index) => [node, coefficients[index] ?? 0]);
    equations.push({ terms, target: 0, weight });
  }

  for (let row = 0; row < ROW_COUNT; row++) {
    addPenalty([getNodeIndex(COLUMN_COUNT / 2, row)], [1], 1);
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const node = getNodeIndex(column, row);
      const above = node - COLUMN_COUNT;
      if (column >= 2) addPenalty([node, node - 1, node - 2], [1, -2, 1], HORIZONTAL_STIFFNESS);
      if (row >= 2) addPenalty([node, above, above - COLUMN_COUNT], [1, -2, 1], VERTICAL_STIFFNESS);
      if (column >= 1 && row >= 1) {
        addPenalty([node, node - 1, above, above - 1], [1, -1, -1, 1], TWIST_STIFFNESS);
      }
    }
  }
  return equations;
}
