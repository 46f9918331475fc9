import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/ui/Notice';

/** Why a draft has no value (see optics/Draft.js). With `byMarkers`, moving a marker is what mends it. */
const REFUSALS = {
  unplaced: {text: 'markers.place', tone: 'info', byMarkers: true, testID: 'result.unplaced'},
  noCard: {text: 'calibration.placeCorners', tone: 'info', byMarkers: true, testID: 'result.unplaced'},
  strayMarker: {text: 'markers.stray', byMarkers: true, testID: 'result.stray'},
  cardWrongShape: {text: 'calibration.refused.shape', byMarkers: true},
  cardTilted: {text: 'calibration.refused.shape', byMarkers: true},
  cardLow: {text: 'calibration.refused.low'},
  cardUnderNose: {text: 'calibration.refused.low'},
  cardSlipped: {text: 'calibration.refused.moved'},
  eyesWandered: {text: 'calibration.refused.moved'},
  knownPdMisfit: {text: 'calibration.refused.knownPd'},
  outOfRange: {text: 'common.unreliable', testID: 'result.unreliable'},
};

export const needsMarkers = ({refused}) => Boolean(REFUSALS[refused]?.byMarkers);

/** Says why a draft was refused. Nothing shows for one that has a value, or waits only for an answer. */
export function DraftRefusal({draft: {refused, marker}}) {
  const {t} = useTranslation();
  if (!REFUSALS[refused]) {
    return null;
  }
  const {text, tone = 'danger', testID = 'result.refused'} = REFUSALS[refused];
  return <Notice tone={tone} text={t(text, {marker: marker && t(`markers.tool.${marker}`)})} testID={testID} />;
}
