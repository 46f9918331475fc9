import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {PaperPicture} from '../../components/prescription/PrescriptionPhoto';
import {usePhotoUri} from '../../components/record/StoredPhoto';
import {IconButton} from '../../components/ui/IconButton';
import {ZoomStage} from '../../components/ui/ZoomViewer';
import {colors, size, space} from '../../theme';

/** A photo's width over its height, or undefined until that is known. */
function useAspect(photo) {
  const storedUri = usePhotoUri(photo.name);
  const uri = photo.uri ?? storedUri;
  const [aspect, setAspect] = useState();
  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setAspect(width / height),
        () => setAspect(undefined),
      );
    }
  }, [uri]);
  return aspect;
}

/** The paper's photo in whatever room is left, as wide as the screen so that it can be read, to pinch and pan. */
export function PaperPane({front, back}) {
  const {t} = useTranslation();
  const [room, setRoom] = useState({width: 0, height: 0});
  const [side, setSide] = useState('front');
  const other = side === 'front' ? 'back' : 'front';
  const photo = {front, back}[side];
  const aspect = useAspect(photo);
  return (
    <View style={styles.pane} onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)} testID="tiles.paper">
      <ZoomStage
        width={room.width}
        height={aspect ? room.width / aspect : room.height}
        room={room}
        buttonsStyle={styles.buttons}
        moreButtons={
          back ? (
            <IconButton
              outlined
              icon="swap-horizontal"
              label={t(`prescription.photo.${other}`)}
              onPress={() => setSide(other)}
              testID="tiles.otherSide"
            />
          ) : null
        }>
        <PaperPicture
          photo={photo}
          label={t(`prescription.photo.${side}`)}
          style={styles.picture}
          testID="tiles.paper.image"
        />
      </ZoomStage>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, minHeight: size.loupe, backgroundColor: colors.grouped},
  picture: {flex: 1},
  buttons: {
    top: space.sm,
    end: space.sm,
    bottom: space.sm,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: space.sm,
  },
});
