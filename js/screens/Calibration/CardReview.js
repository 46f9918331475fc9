import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MarkerEditor} from '../../components/measurement/MarkerEditor/MarkerEditor';
import {MarkerPath, markerWeight} from '../../components/measurement/Markers';
import {Txt} from '../../components/ui/Txt';
import {irisFromCard} from '../../domain/optics/Calibration';
import {cardRegionOf, movedPoint, nudgePx} from '../../domain/optics/MarkerEdits';
import {Review} from './Review';

/** The card's sides, as they lie in the picture. */
const EDGES = ['leftEdge', 'rightEdge'];
const LOUPE_IN_IRISES = 2;

export function CardReview({capture, profileId, onRetake}) {
  const {t} = useTranslation();
  const [cardEdges, setCardEdges] = useState(capture.cardEdges);
  const [active, setActive] = useState(EDGES[0]);
  const {irisPx, cardAxis} = capture;
  const region = cardRegionOf(capture);

  const tools = EDGES.map((name, side) => ({
    name,
    motion: 'sideways',
    label: t(`markers.tool.${name}`),
    focus: cardEdges[side],
    step: nudgePx(capture),
    change: (by) =>
      setCardEdges(cardEdges.map((edge, index) => (index === side ? movedPoint(edge, by, region) : edge))),
  }));
  const [alongX, alongY] = [-cardAxis.y * irisPx, cardAxis.x * irisPx];
  const draw = (zoom) =>
    cardEdges.map(({x, y}, side) => (
      <MarkerPath
        key={side}
        d={`M${x - alongX} ${y - alongY}L${x + alongX} ${y + alongY}`}
        weight={(1.5 * markerWeight(capture)) / zoom}
        active={EDGES[side] === active}
      />
    ));

  return (
    <Review
      capture={capture}
      method="card"
      outcome={irisFromCard({...capture, cardEdges})}
      profileId={profileId}
      onRetake={onRetake}>
      <Txt center>{t('calibration.checkEdges')}</Txt>
      <MarkerEditor
        photo={capture.photo}
        label={t('calibration.cardPhoto')}
        region={region}
        loupePx={irisPx * LOUPE_IN_IRISES}
        tools={tools}
        grips={tools.map((tool) => ({name: tool.name, at: tool.focus, tool}))}
        active={active}
        onActivate={setActive}
        renderMarkers={draw}
        onReset={cardEdges === capture.cardEdges ? undefined : () => setCardEdges(capture.cardEdges)}
        testID="review"
      />
    </Review>
  );
}
