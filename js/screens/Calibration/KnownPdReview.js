import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GazeChoice} from '../../components/measurement/GazeChoice';
import {PupilEditor} from '../../components/measurement/MarkerEditor/PupilEditor';
import {Txt} from '../../components/ui/Txt';
import {irisFromKnownPd} from '../../domain/optics/Calibration';
import {areMarkersUsable} from '../../domain/optics/MarkerEdits';
import {useTemporaryPhoto} from '../../hooks/useTemporaryPhoto';
import {useFormat} from '../../i18n';
import {Review} from './Review';

export function KnownPdReview({capture, knownPdMm, ...props}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [edits, setEdits] = useState({});
  const [gaze, setGaze] = useState(capture.gaze);
  useTemporaryPhoto(capture.photo.uri);

  const outcome = areMarkersUsable(capture, edits)
    ? irisFromKnownPd({...capture, ...edits, gaze}, knownPdMm)
    : {refused: 'strayMarker'};
  return (
    <Review method="knownPd" outcome={outcome} scan={{capture, edits, gaze}} {...props}>
      <GazeChoice value={gaze} onChange={setGaze} testID="review.gaze" />
      <Txt center testID="review.knownPd">
        {t('calibration.knownUsed', {value: format.mm(knownPdMm)})}
      </Txt>
      <PupilEditor capture={capture} edits={edits} onEdit={setEdits} testID="review" />
    </Review>
  );
}
