import {Image, StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {colors} from '../../theme';
import {Direction} from '../ui/Direction';

const percent = (part, whole) => `${(100 * part) / whole}%`;

/**
 * Part of a photo, as wide as its box. `drawing` is SVG in the photo's own pixels, so it sits right at any size.
 * `photo` is {uri, width, height}; `region` is {x, y, width, height} and defaults to all of it.
 */
export function PhotoRegion({photo, region = {x: 0, y: 0, ...photo}, label, drawing, children, style, ...props}) {
  const placed = {
    left: percent(-region.x, region.width),
    top: percent(-region.y, region.height),
    width: percent(photo.width, region.width),
    height: percent(photo.height, region.height),
  };
  return (
    <Direction {...props} style={[styles.box, {aspectRatio: region.width / region.height}, style]}>
      {photo.uri ? (
        <Image
          source={{uri: photo.uri}}
          aria-label={label}
          resizeMode="stretch"
          resizeMethod="scale"
          fadeDuration={0}
          style={[styles.photo, placed]}
        />
      ) : null}
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`${region.x} ${region.y} ${region.width} ${region.height}`}
        preserveAspectRatio="none"
        style={styles.drawing}>
        {drawing}
      </Svg>
      {children}
    </Direction>
  );
}

const styles = StyleSheet.create({
  box: {width: '100%', overflow: 'hidden', backgroundColor: colors.grouped},
  photo: {position: 'absolute'},
  drawing: {position: 'absolute', pointerEvents: 'none'},
});
