import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Direction} from '../../components/ui/Direction';
import {Icon} from '../../components/ui/Icon';
import {PupilMarkers} from '../../components/measurement/Markers';
import {PhotoRegion} from '../../components/measurement/PhotoRegion';
import {PhotoPlaceholder, usePhotoUri} from '../../components/record/StoredPhoto';
import {Touch} from '../../components/ui/Touch';
import {ZoomViewer} from '../../components/ui/ZoomViewer';
import {eyeStripOf} from '../../domain/optics/EyeStrip';
import {colors, radius, size, space} from '../../theme';

/** A saved measurement's photo and eye strip, with its markers. A tap opens the whole photo to zoom. */
export function MarkedPhoto({measurement}) {
  const {t} = useTranslation();
  const uri = usePhotoUri(measurement.photoUri);
  const [zoomed, setZoomed] = useState(false);
  if (uri === null) {
    return <PhotoPlaceholder style={[styles.rounded, styles.placeholder]} />;
  }
  const photo = {uri, width: measurement.photoWidth, height: measurement.photoHeight};
  const strip = eyeStripOf(measurement);
  const markers = (
    <PupilMarkers markers={measurement.rightPdMm === null ? {...measurement, noseBridge: null} : measurement} />
  );
  return (
    <>
      <Touch
        aria-label={`${t('pd.photo')}. ${t('common.zoomIn')}`}
        onPress={() => setZoomed(true)}
        testID="measurement.photo">
        <Direction aria-hidden style={styles.pair}>
          <View style={{flex: photo.width / photo.height}}>
            <PhotoRegion photo={photo} drawing={markers} style={styles.rounded} />
          </View>
          <View style={{flex: strip.width / strip.height}}>
            <PhotoRegion photo={photo} region={strip} drawing={markers} style={styles.rounded} />
          </View>
          <View style={styles.hint}>
            <Icon name="magnify-plus-outline" size={size.iconSmall} />
          </View>
        </Direction>
      </Touch>
      <ZoomViewer
        visible={zoomed}
        label={t('pd.photo')}
        aspectRatio={photo.width / photo.height}
        onClose={() => setZoomed(false)}>
        <PhotoRegion photo={photo} label={t('pd.photo')} drawing={markers} />
      </ZoomViewer>
    </>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: space.sm},
  rounded: {borderRadius: radius.tile},
  placeholder: {minHeight: size.note},
  hint: {
    position: 'absolute',
    end: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
});
