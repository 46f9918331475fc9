import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {StoredPhoto} from '../record/StoredPhoto';
import {Touch} from '../ui/Touch';
import {ZoomViewer} from '../ui/ZoomViewer';
import {colors, radius, size} from '../../theme';

/** A saved photo (`{name}`) or a temporary one (`{uri}`), whole within its `style`'s box. */
export function PaperPicture({photo, label, ...props}) {
  return photo.uri ? (
    <Image source={{uri: photo.uri}} aria-label={label} resizeMode="contain" {...props} />
  ) : (
    <StoredPhoto name={photo.name} label={label} resizeMode="contain" {...props} />
  );
}

/** A `PaperPicture` that opens in the viewer when tapped. */
export function PrescriptionPhoto({photo, label, testID}) {
  const {t} = useTranslation();
  const [zoomed, setZoomed] = useState(false);
  const picture = (style, id) => <PaperPicture photo={photo} label={label} style={style} testID={id} />;
  return (
    <>
      <Touch aria-label={`${label}, ${t('common.zoomIn')}`} onPress={() => setZoomed(true)} testID={testID}>
        {picture(styles.preview, `${testID}.image`)}
      </Touch>
      <ZoomViewer visible={zoomed} label={label} onClose={() => setZoomed(false)}>
        {picture(styles.zoomed, 'viewer.image')}
      </ZoomViewer>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {width: '100%', height: size.diagram, borderRadius: radius.tile, backgroundColor: colors.grouped},
  zoomed: {flex: 1, backgroundColor: colors.black},
});
