import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {movedPoint, PUPILS} from '../../../domain/optics/MarkerEdits';
import {distanceBetween} from '../../../domain/optics/Pd';
import {cardMarkers} from '../../../domain/optics/PreciseDraft';
import {CORNERS, cardRegionOf} from '../../../domain/precise/HandCorners';
import {cross, MarkerPath, ring} from '../Markers';
import {MarkerEditor} from './MarkerEditor';

/** In distances between the pupils, since there may be no iris to go by. A nudge is about 0.2 mm. */
const SIZE = {loupe: 0.38, mark: 0.09, line: 0.01, nudge: 0.003};
/** The editor lays its chips out two to a row. */
const CORNER_CHIPS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

/** Places or corrects a card's corners on a sweep's photo, and the pupils too where they are only a guess. */
export function CardEditor({capture, edits, onEdit, testID}) {
  const {t} = useTranslation();
  const names = capture.arePupilsGuessed ? [...CORNER_CHIPS, ...PUPILS] : CORNER_CHIPS;
  const [active, setActive] = useState(capture.corners && capture.arePupilsGuessed ? PUPILS[0] : CORNERS[0]);
  const markers = cardMarkers(capture, edits);
  const region = cardRegionOf(capture);
  const spanPx = distanceBetween(capture.rightPupil, capture.leftPupil);

  const tools = names.map((name) => ({
    name,
    motion: 'free',
    label: PUPILS.includes(name) ? t(`markers.tool.${name}`) : t(`calibration.corner.${name}`),
    hint: PUPILS.includes(name) ? t('markers.pupilHint') : t('calibration.checkEdges'),
    focus: markers[name],
    step: SIZE.nudge * spanPx,
    change: (by) => onEdit({...edits, [name]: movedPoint(markers[name], by, region)}),
  }));
  const pathOf = (name) => {
    const {x, y} = markers[name];
    if (PUPILS.includes(name)) {
      return cross({x, y}, (SIZE.mark * spanPx) / 2);
    }
    const [before, after] = [3, 1].map((step) => markers[CORNERS[(CORNERS.indexOf(name) + step) % 4]]);
    const halfwayTo = (other) => `${(x + other.x) / 2} ${(y + other.y) / 2}`;
    return `M${halfwayTo(before)}L${x} ${y}L${halfwayTo(after)}${ring({x, y}, SIZE.mark * spanPx)}`;
  };
  const draw = (zoom) =>
    names.map((name) => (
      <MarkerPath key={name} d={pathOf(name)} weight={(SIZE.line * spanPx) / zoom} active={name === active} />
    ));

  return (
    <MarkerEditor
      photo={capture.photo}
      label={t('calibration.cardPhoto')}
      region={region}
      loupePx={SIZE.loupe * spanPx}
      tools={tools}
      grips={tools.map((tool) => ({name: tool.name, at: tool.focus, tool}))}
      active={active}
      onActivate={setActive}
      renderMarkers={draw}
      onReset={Object.keys(edits).length > 0 ? () => onEdit({}) : undefined}
      testID={testID}
    />
  );
}
