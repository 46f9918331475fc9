import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {usePhotoUri} from '../../components/record/StoredPhoto';
import {showToast} from '../../components/ui/Toasts';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {Txt} from '../../components/ui/Txt';
import {shareTextOf} from '../../domain/wording/ShareText';
import {useFormat} from '../../i18n';
import {shareFile, shareText} from '../../platform/Share';

/** Shows the text that will be shared. The photo goes only if the user adds it. */
export function ShareSheet({measurement, profileName, onClose}) {
  const {t} = useTranslation();
  const format = useFormat();
  const uri = usePhotoUri(measurement.photoUri);
  const [withPhoto, setWithPhoto] = useState(false);
  const [failed, setFailed] = useState(false);
  const message = shareTextOf(measurement, profileName, {t, format});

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
