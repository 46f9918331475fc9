import {StyleSheet, View} from 'react-native';
import {Direction} from '../ui/Direction';
import {colors, radius, size} from '../../theme';
import {LiveMarker} from './LiveMarker';
import {OvalGuide} from './OvalGuide';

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
    </Direction>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    minHeight: size.sign,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.wash,
  },
  preview: {position: 'absolute'},
});
