import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {G} from 'react-native-svg';
import {Direction} from '../ui/Direction';
import {Icon} from '../ui/Icon';
import {PupilMarkers} from './Markers';
import {PhotoRegion} from './PhotoRegion';
import {PhotoPlaceholder} from '../record/StoredPhoto';
import {Touch} from '../ui/Touch';
import {ZoomViewer} from '../ui/ZoomViewer';
import {eyeStripOf} from '../../domain/optics/EyeStrip';
import {isPrecise} from '../../domain/optics/TotalSource';
import {colors, radius, size, space} from '../../theme';

/**
 * A scan's photo and eye strip, with markers that cannot be moved. A tap opens the photo to zoom; a null `uri` is
 * missing. A precise PD's photo is only a strip; until that is saved, `uncropped` is the whole {photo} and its {crop}.
 */
export function MarkedPhoto({measurement, uri, uncropped, testID}) {
  const {t} = useTranslation();
  const [zoomed, setZoomed] = useState(false);
  if (uri === null) {
    return <PhotoPlaceholder style={[styles.rounded, styles.placeholder]} />;
  }
  const photo = uncropped?.photo ?? {uri, width: measurement.photoWidth, height: measurement.photoHeight};
  const kept = uncropped?.crop ?? {x: 0, y: 0, width: photo.width, height: photo.height};
  const regions = isPrecise(measurement) ? [kept] : [kept, eyeStripOf(measurement)];
  const markers = (
    <G transform={`translate(${kept.x} ${kept.y})`}>
      <PupilMarkers markers={measurement.rightPdMm ? measurement : {...measurement, noseBridge: null}} />
    </G>
  );
  return (
    <>
      <Touch
        aria-label={`${t('pd.photo')}. ${t('common.zoomIn')}`}
        onPress={() => setZoomed(true)}
        testID={`${testID}.photo`}>
        <Direction aria-hidden style={styles.pair}>
          {regions.map((region, index) => (
            <View key={index} style={{flex: region.width / region.height}}>
              <PhotoRegion photo={photo} region={region} drawing={markers} style={styles.rounded} />
            </View>
          ))}
          <View style={styles.hint}>
            <Icon name="magnify-plus-outline" size={size.iconSmall} />
          </View>
        </Direction>
      </Touch>
      <ZoomViewer
        visible={zoomed}
        label={t('pd.photo')}
        aspectRatio={kept.width / kept.height}
        onClose={() => setZoomed(false)}>
        <PhotoRegion photo={photo} region={kept} label={t('pd.photo')} drawing={markers} />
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
