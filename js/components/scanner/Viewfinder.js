import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Direction} from '../ui/Direction';
import {Txt} from '../ui/Txt';
import {layOutGuide} from '../../domain/scan/Preview';
import {colors, radius, size, space} from '../../theme';
import {LiveMarker} from './LiveMarker';
import {OvalGuide} from './OvalGuide';

/** Until the room is measured. The camera starts at once, as it does not wait on the layout. */
const FIRST_ROOM = {width: 2 * size.loupe, height: 2 * size.loupe};

/** The camera (the child) behind the oval, zoomed so that a face at the far end of the range fills it. */
export function Viewfinder({scan, children}) {
  const [room, setRoom] = useState(FIRST_ROOM);
  const {oval, preview} = layOutGuide(room, scan.ovalShare, space.md);
  const place = {left: (room.width - preview.width) / 2, top: (room.height - preview.height) / 2};
  return (
    <Direction
      aria-hidden
      style={styles.room}
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setRoom({width: layout.width, height: layout.height})}
      testID="measure.viewfinder">
      <View style={[styles.preview, preview, place]}>
        {children}
        <LiveMarker marks={scan.marks} index={0} previewWidth={preview.width} />
        <LiveMarker marks={scan.marks} index={1} previewWidth={preview.width} />
      </View>
      <OvalGuide room={room} oval={oval} progress={scan.progress} isReady={scan.status === 'ready'} />
      {scan.seconds ? (
        <View style={styles.count}>
          <Txt variant="figure" color="onPrimary" center testID="measure.countdown">
            {scan.seconds}
          </Txt>
        </View>
      ) : null}
    </Direction>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    minHeight: 3 * size.thumbnail,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.wash,
  },
  preview: {position: 'absolute'},
  count: {
    minWidth: size.illustration,
    minHeight: size.illustration,
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: size.illustration,
    backgroundColor: colors.primary,
  },
});
