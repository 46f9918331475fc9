const STEP = 1e-5;

/** Solves rows of [a1, ..., an, b] by elimination. The matrix must be positive definite. */
function solve(rows) {
  rows.forEach((pivot, column) => {
    for (const row of rows.filter((each) => each !== pivot)) {
      const factor = row[column] / pivot[column];
      pivot.forEach((value, at) => (row[at] -= factor * value));
    }
  });
  return rows.map((row, column) => row.at(-1) / row[column]);
}

const dot = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0);

/** Improves a good first `guess` at the unknowns that make `residualsOf(unknowns)` smallest, by Gauss–Newton steps. */
export function leastSquares(residualsOf, guess, steps = 3) {
  let unknowns = guess;
  for (let count = 0; count < steps; count++) {
    const from = unknowns;
    const residuals = residualsOf(from);
    const slopes = from.map((_, moved) =>
      residualsOf(from.map((value, index) => (index === moved ? value + STEP : value))).map(
        (value, index) => (value - residuals[index]) / STEP,
      ),
    );
    const changes = solve(slopes.map((row) => [...slopes.map((other) => dot(row, other)), dot(row, residuals)]));
    unknowns = from.map((value, index) => value - changes[index]);
  }
  return unknowns;
}
