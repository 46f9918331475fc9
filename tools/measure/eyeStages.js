import {createEyeTracker, findEyes} from '../../js/domain/scan/eyes';
import {searchAndFit} from '../../js/domain/scan/eyes/FindEyes';
import {canSearch, searchIrises} from '../../js/domain/scan/eyes/IrisSearch';
import {describeLids, offsetFrom} from '../../js/domain/scan/eyes/Lids';
import {judgeLight} from '../../js/domain/scan/eyes/Light';
import {findLimbusEdges} from '../../js/domain/scan/eyes/LimbusEdges';
import {tag} from '../../js/sample/Svg';

const FAULTS_SHOWN = 3;

/** Each stage of the eye scan of one photo as `{name, svg}`, a fragment in the photo's pixels. */
export function drawEyeStages({image, contours, withCard}) {
  const lids = describeLids(contours);
  const line = lids.span / 400;
  const ring = ({x, y, radius}, stroke) =>
    tag('circle', {cx: x, cy: y, r: radius, fill: 'none', stroke, 'stroke-width': line});
  const dot = ({x, y}, fill) => tag('circle', {cx: x, cy: y, r: 1.5 * line, fill});
  const caption = (text) =>
    tag(
      'text',
      {
        x: lids.eyes[0].x - 0.3 * lids.span,
        y: lids.eyes[0].y + 0.35 * lids.span,
        fill: 'yellow',
        'font-size': 18 * line,
      },
      [text],
    );

  const found = findEyes(createEyeTracker(), image, contours, {withCard});
  const stages = {
    lids: [...contours.flat().map((point) => dot(point, 'cyan')), caption(`white level ${found.light.level}`)],
  };
  if (lids.eyes.every((eye) => canSearch(image, lids, eye))) {
    const tracker = createEyeTracker();
    const light = judgeLight(tracker.light, image, lids);
    const {best, wider} = searchIrises(tracker.search, image, lids, light.whites);
    stages.search = [
      ...(best ?? []).map((each) => ring(each, 'lime')),
      ...(wider ?? []).map((each) => ring(each, 'orange')),
    ];
    const pair = searchAndFit(tracker, image, lids, light);
    if (pair) {
      stages.edges = pair.described.flatMap(({circle}) => {
        findLimbusEdges(tracker.limbus, image, lids, circle);
        // The hue runs from red to green as a crossing's trust runs from 0 to 1.
        return tracker.limbus.edges.map(({along, down, distance, trust}) =>
          dot(offsetFrom(circle, lids, along * distance, down * distance), `hsl(${Math.round(120 * trust)},100%,50%)`),
        );
      });
      const worst = Object.entries(pair.faults)
        .sort((a, b) => b[1] - a[1])
        .slice(0, FAULTS_SHOWN);
      const sizes = [['doubt', pair.doubt], ...worst].map(([name, size]) => `${name} ${size.toFixed(2)}`);
      stages.fit = [
        ...pair.described.map(({circle}) => ring(circle, pair.doubt < 1 ? 'lime' : 'red')),
        caption(sizes.join(', ')),
      ];
    }
  }
  stages.result = found.refused
    ? [caption(`refused: ${found.refused}`)]
    : [...found.irises.map((iris) => ring(iris, 'lime')), ...found.pupils.map((pupil) => dot(pupil, 'red'))];
  return Object.entries(stages).map(([name, shapes]) => ({name, svg: shapes.join('')}));
}
