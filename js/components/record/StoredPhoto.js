import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {photoSource} from '../../platform/Photos';
import {colors, space} from '../../theme';
import {Icon} from '../ui/Icon';
import {Txt} from '../ui/Txt';

/** Where to show a stored photo from: undefined while it loads, null when its file is missing. */
export function usePhotoUri(name, {thumbnail = false} = {}) {
  const [found, setFound] = useState({});
  useEffect(() => {
    let current = true;
    Promise.resolve(name ? photoSource(name, {thumbnail}) : null)
      .catch(() => null)
      .then((uri) => current && setFound({name, uri}));
    return () => {
      current = false;
    };
  }, [name, thumbnail]);
  return found.name === name ? found.uri : undefined;
}

export function PhotoPlaceholder({small, style}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.photoMissing')}
      style={[styles.frame, styles.missing, style]}
      testID="photo.missing">
      <Icon name="image-off-outline" color="secondary" />
      {small ? null : (
        <Txt color="secondary" center>
          {t('common.photoMissing')}
        </Txt>
      )}
    </View>
  );
}

/**
 * A stored photo by name, or a placeholder when its file is missing. `style` sizes its frame, which it fills
 * unless it has an `imageStyle`.
 */
export function StoredPhoto({name, thumbnail, label, resizeMode = 'cover', style, imageStyle, testID}) {
  const uri = usePhotoUri(name, {thumbnail});
  const [unreadable, setUnreadable] = useState();
  if (uri === null || (uri && uri === unreadable)) {
    return <PhotoPlaceholder small={thumbnail} style={style} />;
  }
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{uri}}
          aria-label={label}
          resizeMode={resizeMode}
          onError={() => setUnreadable(uri)}
          style={imageStyle ?? StyleSheet.absoluteFill}
          testID={testID}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: colors.grouped},
  missing: {alignItems: 'center', justifyContent: 'center', gap: space.xs},
});
