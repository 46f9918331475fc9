import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFrameOrder} from '../../components/frame/useFrameOrder';
import {Scanner} from '../../components/scanner/Scanner';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {EmptyState} from '../../components/ui/EmptyState';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {fittingScan} from '../../domain/fitting/FittingScan';
import {THROUGH_LENSES} from '../../domain/fitting/PupilsInFrame';
import {useTemporaryPhoto} from '../../hooks/useTemporaryPhoto';
import {CameraView} from '../../platform/Camera';
import {useGravity} from '../../platform/Gravity';
import {HeightsReview} from './HeightsReview';

/** The sensor runs only while this is on screen. */
function FrameScanner(props) {
  const readGravity = useGravity();
  const kind = useMemo(
    () => ({
      rulesFor: () => fittingScan(readGravity),
      Camera: CameraView,
      cameraProps: {...THROUGH_LENSES, byHand: true, withFrame: true},
      words: {
        tip: {lead: 'measure.glassesWorn', text: 'fitting.tip', picture: 'glassesOn'},
        eyesHidden: 'measure.hint.sideways',
      },
      hasSample: true,
    }),
    [readGravity],
  );
  return <Scanner kind={kind} {...props} />;
}

function UprightQuestion({onYes, onRetake}) {
  const {t} = useTranslation();
  const footer = (
    <ButtonRow>
      <PillButton kind="secondary" label={t('result.retake')} onPress={onRetake} testID="fitting.notUpright" />
      <PillButton label={t('fitting.upright')} onPress={onYes} testID="fitting.upright" />
    </ButtonRow>
  );
  return (
    <Screen title={t('fitting.title')} footer={footer} testID="fitting.question">
      <EmptyState icon="cellphone" title={t('fitting.askUpright')} />
    </Screen>
  );
}

/** Where no sensor saw how the phone was held, the user is asked first. */
function Captured({capture, order, onRetake}) {
  const [wasUpright, setUpright] = useState(capture.tilt !== null);
  useTemporaryPhoto(capture.photo.uri);
  return wasUpright ? (
    <HeightsReview capture={capture} order={order} onRetake={onRetake} />
  ) : (
    <UprightQuestion onYes={() => setUpright(true)} onRetake={onRetake} />
  );
}

/** Measures fitting heights with the frame on. Only the heights are kept, and not the photo. */
export function FittingScanScreen({route}) {
  const order = useFrameOrder(route.params);
  const [capture, setCapture] = useState(null);
  // Another tab may have deleted what this was opened for.
  if (!order.pd || !order.lenses) {
    return <Screen />;
  }
  return capture ? (
    <Captured capture={capture} order={order} onRetake={() => setCapture(null)} />
  ) : (
    <FrameScanner profileId={order.profile.id} onCapture={setCapture} />
  );
}
