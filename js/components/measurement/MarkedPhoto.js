import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Direction} from '../ui/Direction';
import {Icon} from '../ui/Icon';
import {PupilMarkers} from './Markers';
import {PhotoRegion} from './PhotoRegion';
import {PhotoPlaceholder} from '../record/StoredPhoto';
import {Touch} from '../ui/Touch';
import {ZoomViewer} from '../ui/ZoomViewer';
import {eyeStripOf} from '../../domain/optics/EyeStrip';
import {colors, radius, size, space} from '../../theme';

/** A scan's photo and eye strip, with markers that cannot be moved. A tap opens the photo to zoom; a null `uri` is missing. */
export function MarkedPhoto({measurement, uri, testID}) {
  const {t} = useTranslation();
  const [zoomed, setZoomed] = useState(false);
  if (uri === null) {
    return <PhotoPlaceholder style={[styles.rounded, styles.placeholder]} />;
  }
  const photo = {uri, width: measurement.photoWidth, height: measurement.photoHeight};
  const strip = eyeStripOf(measurement);
  const markers = <PupilMarkers markers={measurement.rightPdMm ? measurement : {...measurement, noseBridge: null}} />;
  return (
    <>
      <Touch
        aria-label={`${t('pd.photo')}. ${t('common.zoomIn')}`}
        onPress={() => setZoomed(true)}
        testID={`${testID}.photo`}>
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
