import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GazeChoice} from '../../components/measurement/GazeChoice';
import {PupilEditor} from '../../components/measurement/MarkerEditor/PupilEditor';
import {Txt} from '../../components/ui/Txt';
import {irisFromKnownPd} from '../../domain/optics/Calibration';
import {useFormat} from '../../i18n';
import {Review} from './Review';

export function KnownPdReview({capture, knownPdMm, ...props}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [edits, setEdits] = useState({});
  const [gaze, setGaze] = useState(capture.gaze);
  return (
    <Review
      capture={capture}
      method="knownPd"
      outcome={irisFromKnownPd({...capture, ...edits, gaze}, knownPdMm)}
      {...props}>
      <Txt center testID="review.knownPd">
        {t('calibration.knownUsed', {value: format.mm(knownPdMm)})}
      </Txt>
      <GazeChoice value={gaze} onChange={setGaze} testID="review.gaze" />
      <PupilEditor capture={capture} edits={edits} onEdit={setEdits} testID="review" />
    </Review>
  );
}
