import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MarkerEditor} from '../../components/measurement/MarkerEditor/MarkerEditor';
import {MarkerPath, markerWeight, ring} from '../../components/measurement/Markers';
import {Txt} from '../../components/ui/Txt';
import {movedPoint, nudgePx} from '../../domain/optics/MarkerEdits';
import {CORNERS, cardRegionOf, guessCorners} from '../../domain/precise/HandCorners';
import {scaleFromSweep} from '../../domain/precise/ScaleFromSweep';
import {useTemporaryPhoto} from '../../hooks/useTemporaryPhoto';
import {Review} from './Review';

const LOUPE_IN_IRISES = 2;
const SHAPE_PROBLEMS = ['cardWrongShape', 'cardTilted'];
/** The editor lays its chips out two to a row. */
const CHIP_ORDER = [0, 1, 3, 2];

/** The card's outline on the sweep's photo: to check, or to place corner by corner when no card was found. */
export function CardReview({capture, ...props}) {
  const {t} = useTranslation();
  const [moved, setMoved] = useState({});
  const [active, setActive] = useState(CORNERS[0]);
  useTemporaryPhoto(capture.photo.uri);

  const wasFound = Boolean(capture.corners);
  const [adjusting, setAdjusting] = useState(!wasFound);
  const corners = (capture.corners ?? guessCorners(capture)).map((corner, index) => moved[CORNERS[index]] ?? corner);
  const movedCount = Object.keys(moved).length;
  // A first guess has a card's shape, and would pass for a measurement.
  const isGuess = !wasFound && movedCount < CORNERS.length;
  const outcome = isGuess ? {refused: 'unplaced'} : scaleFromSweep(capture, movedCount ? corners : null);

  const region = cardRegionOf(capture);
  const tools = CHIP_ORDER.map((index) => ({
    name: CORNERS[index],
    motion: 'free',
    label: t(`calibration.corner.${CORNERS[index]}`),
    focus: corners[index],
    step: 2 * nudgePx(capture.far),
    change: (by) => setMoved({...moved, [CORNERS[index]]: movedPoint(corners[index], by, region)}),
  }));
  const radius = capture.far.irisPx / 2;
  const draw = (zoom) =>
    corners.map(({x, y}, index) => {
      const [before, after] = [3, 1].map((step) => corners[(index + step) % 4]);
      const halfwayTo = (other) => `${(x + other.x) / 2} ${(y + other.y) / 2}`;
      return (
        <MarkerPath
          key={CORNERS[index]}
          d={`M${halfwayTo(before)}L${x} ${y}L${halfwayTo(after)}${ring({x, y}, radius)}`}
          weight={(1.5 * markerWeight(capture.far)) / zoom}
          active={adjusting && CORNERS[index] === active}
        />
      );
    });

  return (
    <Review method="card" outcome={outcome} isSample={capture.sample} valueLast={adjusting} {...props}>
      {SHAPE_PROBLEMS.includes(outcome.refused) ? (
        // In the footer, this would cover the corners that it asks to have checked.
        <Txt role="alert" color="danger" center testID="review.problem">
          {t('calibration.refused.shape')}
        </Txt>
      ) : (
        <Txt center testID="review.instruction">
          {wasFound ? t('calibration.checkEdges') : t('calibration.placeCorners')}
        </Txt>
      )}
      <MarkerEditor
        photo={capture.photo}
        label={t('calibration.cardPhoto')}
        region={region}
        loupePx={capture.far.irisPx * LOUPE_IN_IRISES}
        tools={tools}
        grips={tools.map((tool) => ({name: tool.name, at: tool.focus, tool}))}
        active={active}
        onActivate={setActive}
        renderMarkers={draw}
        onReset={movedCount ? () => setMoved({}) : undefined}
        open={adjusting}
        onOpen={() => setAdjusting(true)}
        testID="review"
      />
    </Review>
  );
}
