import {StyleSheet, View} from 'react-native';
import {Direction} from '../ui/Direction';
import {Icon} from '../ui/Icon';
import {Txt} from '../ui/Txt';
import {colors, radius, size, space} from '../../theme';
import {LiveMarker} from './LiveMarker';
import {OvalGuide} from './OvalGuide';

const ARROW_ICONS = {
  closer: 'arrow-expand-all',
  farther: 'arrow-collapse-all',
  up: 'arrow-up-bold',
  down: 'arrow-down-bold',
  left: 'arrow-left-bold',
  right: 'arrow-right-bold',
  clockwise: 'rotate-right',
  anticlockwise: 'rotate-left',
};

/** The camera (the child) behind the oval, zoomed so that a face at the far end of the range fills it. */
export function Viewfinder({scan, children}) {
  const {room, oval, preview} = scan.guide;
  const place = {left: (room.width - preview.width) / 2, top: (room.height - preview.height) / 2};
  return (
    <Direction
      aria-hidden
      style={styles.room}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && scan.setRoom({width: layout.width, height: layout.height})
      }
      testID="measure.viewfinder">
      <View style={[styles.preview, preview, place]}>
        {children}
        <LiveMarker marks={scan.marks} index={0} previewWidth={preview.width} />
        <LiveMarker marks={scan.marks} index={1} previewWidth={preview.width} />
      </View>
      <OvalGuide room={room} oval={oval} progress={scan.progress} isReady={scan.status === 'ready'} />
      {scan.seconds ? (
        <View style={styles.cue}>
          <Txt variant="figure" color="onPrimary" center testID="measure.countdown">
            {scan.seconds}
          </Txt>
        </View>
      ) : null}
      {scan.arrow ? (
        <View style={styles.cue} testID={`measure.arrow.${scan.arrow}`}>
          <Icon name={ARROW_ICONS[scan.arrow]} color="onPrimary" size={size.illustration} />
        </View>
      ) : null}
    </Direction>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    minHeight: size.loupe,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.wash,
  },
  preview: {position: 'absolute'},
  cue: {
    minWidth: size.illustration + space.xl,
    minHeight: size.illustration + space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: size.illustration,
    backgroundColor: colors.primary,
  },
});
