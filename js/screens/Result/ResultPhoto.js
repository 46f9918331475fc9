import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MarkedPhoto} from '../../components/measurement/MarkedPhoto';
import {PillButton} from '../../components/ui/PillButton';

/** The photo as it will be saved. A card's shows only once there is a result, which says what part to keep. */
export function ResultPhoto({capture, edits, draft, onAdjust}) {
  const {t} = useTranslation();
  const {photo} = capture;
  const scanned = capture.irisPx &&
    !capture.eyeBand && {...capture, ...edits, photoWidth: photo.width, photoHeight: photo.height};
  const markers = draft.measurement ?? scanned;
  return (
    <View>
      {markers ? (
        <MarkedPhoto
          measurement={markers}
          uri={photo.uri}
          uncropped={draft.crop && {photo, crop: draft.crop}}
          testID="result"
        />
      ) : null}
      {onAdjust ? (
        <PillButton
          kind="link"
          icon="crosshairs"
          label={t('markers.adjust')}
          onPress={onAdjust}
          testID="result.adjust"
        />
      ) : null}
    </View>
  );
}
