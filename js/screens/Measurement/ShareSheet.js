import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {PillButton} from '../../components/PillButton';
import {Sheet} from '../../components/Sheet';
import {usePhotoUri} from '../../components/StoredPhoto';
import {showToast} from '../../components/Toasts';
import {ToggleRow} from '../../components/ToggleRow';
import {Txt} from '../../components/Txt';
import {shareTextOf} from '../../domain/text/ShareText';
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
