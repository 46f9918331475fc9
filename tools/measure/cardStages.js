import {findCard} from '../../js/domain/precise/card';
import {advanceSearch, createSearch} from '../../js/domain/precise/card/CardSearch';
import {COLUMNS, ROWS, toPixels} from '../../js/domain/precise/card/FaceGrid';
import {createView} from '../../js/domain/precise/card/FinderView';
import {createProfile} from '../../js/domain/precise/card/RayEdges';
import {refineOutline} from '../../js/domain/precise/card/RefineOutline';
import {SCORE, TRACE} from '../../js/domain/precise/card/Tuning';
import {centreOf} from '../../js/domain/scan/ReadFrame';
import {tag} from '../../js/sample/Svg';

/** Each stage of the search for a card on the forehead as `{name, svg}`, a fragment in the photo's pixels. */
export function drawCardStages({image, contours}) {
  const eyes = contours.map(centreOf);
  const view = createView(createProfile(), image, eyes, SCORE.min.photo);
  if (!view) {
    return [];
  }
  const search = createSearch();
  while (!search.outlines) {
    advanceSearch(search, view);
  }
  const inPixels = (cells) => cells.map((cell) => toPixels(view.place, cell));
  const shape = (points, stroke) =>
    tag('polygon', {
      points: points.map(({x, y}) => `${x},${y}`).join(' '),
      fill: 'none',
      stroke,
      'stroke-width': view.span / 300,
    });
  const label = ({x, y}, text, fill) => tag('text', {x, y, fill, 'font-size': view.span / 14}, [text]);
  const level = ({offset, slope}) => [0, COLUMNS].map((x) => ({x, y: offset + slope * x}));
  const upright = ({offset, slope}) => [0, ROWS].map((y) => ({x: offset + slope * y, y}));

  const outlines = search.outlines.map(inPixels);
  const fits = outlines.map((guess) => refineOutline(view, guess, TRACE.wideMm)).filter(({corners}) => corners);
  const {corners, refused} = findCard(image, eyes);
  const stages = {
    'card-lines': [
      ...search.levels.map((line) => shape(inPixels(level(line)), 'cyan')),
      ...search.uprights.map((line) => shape(inPixels(upright(line)), 'yellow')),
    ],
    'card-outlines': outlines.map((outline) => shape(outline, 'yellow')),
    'card-scores': fits.flatMap((fit, index) => {
      const colour = fit.refused ? 'orange' : 'lime';
      return [shape(fit.corners, colour), label(fit.corners[index % 4], fit.score.toFixed(2), colour)];
    }),
    card: [corners ? shape(corners, 'lime') : label(view.place.middle, refused, 'yellow')],
  };
  return Object.entries(stages).map(([name, parts]) => ({name, svg: parts.join('')}));
}
