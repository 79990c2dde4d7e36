/** One equation's non-zero coefficients, as pairs of an unknown's index and its coefficient. */
export type Terms = [index: number, coefficient: number][];
export type Equation = { terms: Terms; target: number; weight: number };

export function evaluateTerms(terms: Terms, unknowns: number[]): number {
  return terms.reduce((sum, [index, coefficient]) => sum + coefficient * (unknowns[index] ?? 0), 0);
}

/** Weighted least squares. The `equations` must determine every unknown. */
export function solveLeastSquares(equations: Equation[], unknownCount: number): number[] {
  // The normal equations, with the right-hand side as the last column.
  const rows = Array.from({ length: unknownCount }, () => new Float64Array(unknownCount + 1));
  for (const { terms, target, weight } of equations) {
    for (const [rowIndex, rowCoefficient] of terms) {
      const row = rows[rowIndex] ?? [];
      const factor = weight * rowCoefficient;
      for (const term of terms) row[term[0]] = (row[term[0]] ?? 0) + factor * term[1];
      row[unknownCount] = (row[unknownCount] ?? 0) + factor * target;
    }
  }

  // Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting.
  rows.forEach((pivotRow, pivotIndex) => {
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = (row[pivotIndex] ?? 0) / (pivotRow[pivotIndex] ?? 1);
      for (let index = pivotIndex; index <= unknownCount; index++) {
        row[index] = (row[index] ?? 0) - factor * (pivotRow[index] ?? 0);
      }
    }
  });
  return rows.map((row, index) => (row[unknownCount] ?? 0) / (row[index] ?? 1));
}
