import {useState} from 'react';
import {useLanguage} from '../../components/order/useLanguage';
import {usePersonRecords} from '../../components/order/usePersonRecords';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {usePhotoUri} from '../../components/record/StoredPhoto';
import {showToast} from '../../components/ui/Toasts';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {Txt} from '../../components/ui/Txt';
import {weighedPd} from '../../domain/optics/CurrentPd';
import {buildOrder} from '../../domain/order/Order';
import {hasEyeValues} from '../../domain/prescription/Format';
import {shareTextOf} from '../../domain/wording/ShareText';
import {useProfile} from '../../hooks/useProfile';
import {shareFile, shareText} from '../../platform/Share';

/** Shows the text that will be shared: this PD, with the person's current glasses. The photo goes only if added. */
export function ShareSheet({measurement, onClose}) {
  const language = useLanguage();
  const {t} = language;
  const profile = useProfile(measurement.profileId);
  const {measurements, prescriptions, readingDistanceMm, today} = usePersonRecords(profile);
  const uri = usePhotoUri(measurement.photoUri);
  const [withPhoto, setWithPhoto] = useState(false);
  const [withGlasses, setWithGlasses] = useState(true);
  const [failed, setFailed] = useState(false);
  const glasses = prescriptions.find(({kind}) => kind === 'glasses');
  const hasPowers = glasses && hasEyeValues(glasses);
  const prescription = hasPowers && withGlasses ? glasses : null;
  const pd = weighedPd(measurement, measurements, profile, today);
  const message = shareTextOf(buildOrder({profile, pd, prescription, readingDistanceMm, today}), language);

  const send = async () => {
    setFailed(false);
    try {
      const outcome = await (withPhoto
        ? shareFile({uri, name: 'PD.jpg', type: 'image/jpeg', message})
        : shareText(message));
      // A download carries no text, so that follows on its own.
      if ((outcome === 'downloaded' ? await shareText(message) : outcome) === 'copied') {
        showToast(t('share.copied'));
      }
      if (outcome !== 'cancelled') {
        onClose();
      }
    } catch {
      setFailed(true);
    }
  };
  const footer = (
    <>
      {hasPowers ? (
        <ToggleRow
          icon="glasses"
          label={t('prescription.title')}
          value={withGlasses}
          onChange={setWithGlasses}
          testID="share.prescription"
        />
      ) : null}
      {uri ? (
        <ToggleRow
          icon="image-outline"
          label={t('share.addPhoto')}
          value={withPhoto}
          onChange={setWithPhoto}
          testID="share.photo"
        />
      ) : null}
      {failed ? <Notice tone="danger" text={t('share.failed')} testID="share.problem" /> : null}
      <PillButton icon="share-variant-outline" label={t('common.share')} onPress={send} testID="share.send" />
    </>
  );
  return (
    <Sheet visible title={t('common.share')} onClose={onClose} footer={footer} testID="share">
      <Txt selectable focusable testID="share.text">
        {message}
      </Txt>
    </Sheet>
  );
}
