import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Direction} from '../../components/ui/Direction';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {Txt} from '../../components/ui/Txt';
import {moveCorner, WHOLE_AREA} from '../../domain/prescription/PhotoRules';
import {border, colors, radius, size, space} from '../../theme';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];
const KEY_STEP = 0.02;
const ARROWS = {ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1]};
const SHARE_OF_WINDOW = 0.5;

function Handle({corner, area, box, onChange}) {
  const {t} = useTranslation();
  const grabbed = useRef();
  const [side, end] = corner;
  const drag = ({nativeEvent: {pageX, pageY}}) => {
    const from = grabbed.current;
    onChange(moveCorner(from.area, corner, (pageX - from.pageX) / box.width, (pageY - from.pageY) / box.height));
  };
  const nudge = (event) => {
    if (ARROWS[event.key]) {
      event.preventDefault();
      onChange(moveCorner(area, corner, ...ARROWS[event.key].map((way) => way * KEY_STEP)));
    }
  };
  return (
    <View
      role="button"
      tabIndex={0}
      aria-label={t('editor.crop.corner', {number: CORNERS.indexOf(corner) + 1})}
      onKeyDown={nudge}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({nativeEvent: {pageX, pageY}}) => (grabbed.current = {area, pageX, pageY})}
      onResponderMove={drag}
      style={[styles.handle, {left: area[side] * box.width, top: area[end] * box.height}]}
      testID={`crop.${end}.${side}`}>
      <View style={styles.knob} />
    </View>
  );
}

/** The cropper for the browser, which has none of its own. `onDone` gets the area to keep, or null. */
export function CropSheet({photo, onDone}) {
  const {t} = useTranslation();
  const window = useWindowDimensions();
  const [area, setArea] = useState(WHOLE_AREA);
  const room = Math.min(window.width, size.page) - size.touch - 2 * space.lg;
  const scale = Math.min(room / photo.width, (window.height * SHARE_OF_WINDOW) / photo.height);
  const box = {width: photo.width * scale, height: photo.height * scale};
  const kept = {
    left: area.left * box.width,
    top: area.top * box.height,
    width: (area.right - area.left) * box.width,
    height: (area.bottom - area.top) * box.height,
  };
  const done = <PillButton label={t('editor.done')} onPress={() => onDone(area)} testID="crop.done" />;
  return (
    <Sheet visible title={t('editor.crop.title')} onClose={() => onDone(null)} footer={done} testID="crop">
      <Txt color="secondary">{t('editor.crop.hint')}</Txt>
      <Direction style={[styles.stage, box]}>
        <View style={[styles.clip, box]}>
          <Image source={{uri: photo.uri}} aria-label={t('prescription.title')} style={box} testID="crop.image" />
          <View style={[styles.kept, kept]} />
        </View>
        {CORNERS.map((corner) => (
          <Handle key={corner.join()} corner={corner} area={area} box={box} onChange={setArea} />
        ))}
      </Direction>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {alignSelf: 'center', marginVertical: space.md, userSelect: 'none'},
  clip: {overflow: 'hidden', pointerEvents: 'none'},
  kept: {
    position: 'absolute',
    borderWidth: border.thick,
    borderColor: colors.brand,
    boxShadow: `0 0 0 ${size.page}px ${colors.backdrop}`,
  },
  handle: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    margin: -size.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
    cursor: 'pointer',
  },
  knob: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
    borderWidth: border.thick,
    borderColor: colors.page,
    backgroundColor: colors.primary,
  },
});
