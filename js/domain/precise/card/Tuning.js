// Every number of the card finder that can be tuned. `npm run bench:cards -- --rules` switches each rule off in turn.
// A span is the distance between the eyes, a cell is about a millimetre, and a strength is in luma levels.

export const VIEW = {
  minSpanPx: 70, // With fewer, a round corner cannot be told from a square one.
  focalSpans: {min: 2.4, max: 14}, // The focal length of any camera held from 150 to 900 mm away.
  focalDoubt: 1.45, // How wrong a given focal length may be. Most phones and all webcams give only a guess.
  maxLeanSine: 0.68, // A card leans up to 35° with the forehead, and further with a nod.
  underNoseSpans: 2.3, // How much lower the grid is laid to look under the nose.
};

export const EDGES = {
  chromaWeight: 7, // Chroma varies less than luma, and hair and shadows hardly show in it, so it counts for more.
  minStrength: 6.5,
  halfVote: 13, // The strength that gets half a vote. Votes level off, so a faint, long edge beats a bold, short one.
  crest: 0.6, // An edge lies in the middle of where its gradient is above this share of its peak, as motion blur needs.
  echo: {samples: 5, share: 0.33}, // A camera's sharpening leaves an echo this near an edge, and this much weaker.
  minLikeness: 0.7, // Two edges are between the same colours when the cosine of their changes is above this.
  shadow: {minLight: 0.35, maxHueShift: 3}, // A shadow lets this share of the light through, and keeps its hue.
  step: {mm: 0.25, minPx: 0.65}, // Between the samples of a ray.
};

export const LINES = {
  slopes: {max: 0.55, step: 0.03},
  maxTurn: 0.16, // Slopes this close are parallel, allowing for noise and perspective.
  near: {cells: 0.65, slope: 0.25}, // How far an edge may be from a line that it is on.
  minWeight: 4.5, // The votes that an upright line needs. A level one needs twice as many.
  peaks: 150, // How many lines are tried,
  count: 40, // and how many upright ones are kept, with half as many level ones.
};

export const OUTLINES = {
  spans: {min: 1.07, max: 2.15}, // A card's width, for PDs from 45 to 80 mm.
  aspect: {min: 0.36, max: 0.69}, // Its height over its width as seen: 0.63 square on, and less as it leans.
  stop: {cells: 6, weight: 0.7}, // A side is likelier where the top and bottom stop, judged over this stretch.
  sameCells: 1.5, // Outlines this close are traced to the same card.
  maxShapeError: 0.09,
  sidesPerPair: 4, // How many sides are tried with each top and bottom,
  weighed: 120, // how many outlines have their shape checked,
  count: 8, // and how many are traced.
};

export const TRACE = {
  narrowMm: 2.6, // How far a guess, or a shadow's edge, may be from a side.
  wideMm: 7, // How far a wide fit looks for the true edge round a printed panel.
  rays: 28, // Across each side. One that fingers partly hide gets twice as many.
  binMm: 0.42, // Edges this near each other can be on one line,
  apartMm: 0.55, // and lines this far apart are two.
  minRunMm: 1.5, // A run of edges must reach this far. Hair, noise and the curve of a finger give shorter ones.
  minPoints: 5,
  rivalShare: 0.45, // A second line beside the best counts if it has this share of its points.
  stroke: {maxMm: 1.3, likeness: -0.9}, // A printed stroke is thin, and its two edges undo each other.
  stiffness: 0.25, // A pinched card bends, and so does a lens's picture. This holds the bow near zero without proof.
};

export const CORNERS = {
  toleranceMm: 0.5, // How far from its place an edge may be, for making and wear.
  divideMm: 3.92, // From the centre of its curve, a round corner ends at 3.18 mm and a square one at 4.5.
  blurShift: 0.16, // Blur draws a corner in by this share of an edge's width,
  maxBlurMm: 2.6, // and beyond this width a square corner looks round.
  flankDegrees: [13, 29], // The rays beside the diagonal, of which most must meet the same curve.
};

// An outline's score is the traced share of its weakest side, with these terms from a logistic fit to drawn cards.
export const SCORE = {
  roundEnd: 0.2, // Added to a side's share for each round corner that it ends in, since fingers may hide the rest.
  roundCorner: 0.11,
  squareCorner: -0.2,
  shapeError: -5,
  print: -0.85, // For each vote that a side is print: from a line outside it, or from the other edge of a stroke.
  min: {photo: 0.75, video: 0.55}, // A video needs less, since several frames and two distances must agree.
  maxShapeError: 0.04, // Whatever its score, a card has a round corner and is no further than this from its shape.
  minSign: 1.9, // With fewer votes for the four sides, and a half for each round corner, there is no sign of a card.
};

export const TRACK = {
  proofs: 3, // Print can pass in one lucky frame, so an outline must pass this many more wide fits than it fails.
  framesBetweenChecks: 30, // Now and then a fit is wide again, in case it has been following print.
  followShare: 0.4, // The detector's eyes wobble, so the card's place beside them moves only this far toward each fit.
  roughCells: 1.8, // A guess that was further out than this gave a rough fit, so the fit is made again from its result.
};
