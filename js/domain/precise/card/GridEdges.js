import {createBuffer} from '../../scan/Sampling';
import {COLUMNS, ROWS} from './FaceGrid';
import {EDGES, LINES} from './Tuning';

export function createEdges() {
  'worklet';
  const [weight, across, slope] = [0, 1, 2].map(() => createBuffer(COLUMNS * ROWS));
  return {weight, across, slope};
}

/**
 * Finds the grid's level edges, or its upright ones. An edge runs `along` one axis and is placed `across` it.
 *
 * Marks each cell where the colour changes faster than in the cells on either side: with a `weight` from 0 to 1, the
 * edge's exact place `across`, and its `slope`.
 */
export function findEdges({weight, across, slope}, {luma, cb, cr}, isLevel) {
  'worklet';
  const length = isLevel ? COLUMNS : ROWS;
  const breadth = isLevel ? ROWS : COLUMNS;
  const a = isLevel ? 1 : COLUMNS;
  const c = isLevel ? COLUMNS : 1;
  const {chromaWeight, halfVote} = EDGES;
  const maxSlope = LINES.slopes.max;
  const faintest = EDGES.minStrength ** 2;
  weight.fill(0);
  for (let along = 1; along < length - 1; along++) {
    let before = Infinity;
    let peak = Infinity;
    for (let place = 1, next = along * a + c; place < breadth - 1; place++, next += c) {
      const dLuma = luma[next + c] - luma[next - c];
      const dCb = cb[next + c] - cb[next - c];
      const dCr = cr[next + c] - cr[next - c];
      const after = dLuma * dLuma + chromaWeight * (dCb * dCb + dCr * dCr);
      if (peak > faintest && peak > before && peak >= after) {
        const at = next - c;
        const lumaAlong = luma[at + a] - luma[at - a];
        const sideways =
          (luma[next] - luma[at - c]) *
            (lumaAlong + (luma[next + a] - luma[next - a] + luma[at - c + a] - luma[at - c - a]) / 2) +
          2 *
            chromaWeight *
            ((cb[next] - cb[at - c]) * (cb[at + a] - cb[at - a]) + (cr[next] - cr[at - c]) * (cr[at + a] - cr[at - a]));
        const tilt = -sideways / (2 * peak);
        if (tilt < maxSlope && tilt > -maxSlope) {
          const low = Math.sqrt(before);
          const top = Math.sqrt(peak);
          const high = Math.sqrt(after);
          weight[at] = top / (top + halfVote);
          across[at] = place - 1 + (low - high) / (2 * (low - 2 * top + high));
          slope[at] = tilt;
        }
      }
      before = peak;
      peak = after;
    }
  }
  return {isLevel, length, breadth, alongStep: a, acrossStep: c, weight, across, slope};
}
