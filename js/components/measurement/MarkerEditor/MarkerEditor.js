import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {border, colors, radius, size, space} from '../../../theme';
import {Chip} from '../../ui/Chip';
import {Direction} from '../../ui/Direction';
import {PhotoRegion} from '../PhotoRegion';
import {PillButton} from '../../ui/PillButton';
import {Txt} from '../../ui/Txt';
import {DragHandle} from './DragHandle';
import {NudgeButtons} from './NudgeButtons';

/**
 * The photo, a loupe on the chosen marker, and under them a zoomed `region` with markers to drag. The loupe is above
 * the region so that the finger never hides it. All lengths are in photo pixels.
 *
 * The tools' chips stand two to a row and never flip, so the first two lie under the photo's left and right.
 *
 * A tool is {name, label, hint?, motion, focus, step, change(by)}: `motion` picks its nudge buttons, `focus` is where the
 * loupe looks, and `change` applies a movement to the marker as it was when the tool was made.
 * A grip is {name, at, tool, change?}. `renderMarkers(zoom)` gives the markers, where zoom is the loupe's extra magnification.
 */
export function MarkerEditor({
  photo,
  label,
  region,
  loupePx,
  tools,
  grips,
  active,
  onActivate,
  renderMarkers,
  onReset,
  testID,
}) {
  const {t} = useTranslation();
  const shownWidth = useRef(0);
  const tool = tools.find(({name}) => name === active);
  const loupe = {x: tool.focus.x - loupePx / 2, y: tool.focus.y - loupePx / 2, width: loupePx, height: loupePx};

  const grab = (grip) => {
    onActivate(grip.tool.name);
    const scale = region.width / shownWidth.current;
    return ({x, y}) => (x || y) && (grip.change ?? grip.tool.change)({x: x * scale, y: y * scale});
  };
  return (
    <View style={styles.editor}>
      <Direction style={styles.views}>
        <View style={{width: (size.loupe * photo.width) / photo.height}}>
          <PhotoRegion
            photo={photo}
            label={label}
            drawing={renderMarkers(0.4)}
            style={styles.rounded}
            testID={`${testID}.photo`}
          />
        </View>
        <View aria-hidden style={styles.loupe}>
          <PhotoRegion photo={photo} region={loupe} drawing={renderMarkers(2)} testID={`${testID}.loupe`} />
        </View>
      </Direction>
      <PhotoRegion
        aria-hidden
        photo={photo}
        region={region}
        drawing={renderMarkers(1)}
        onLayout={({nativeEvent}) => (shownWidth.current = nativeEvent.layout.width)}
        style={styles.rounded}
        testID={`${testID}.strip`}>
        {grips.map((grip) => (
          <DragHandle
            key={grip.name}
            at={{x: (grip.at.x - region.x) / region.width, y: (grip.at.y - region.y) / region.height}}
            onGrab={() => grab(grip)}
            testID={`${testID}.grip.${grip.name}`}
          />
        ))}
      </PhotoRegion>
      <Direction role="radiogroup" aria-label={t('markers.hint')} style={styles.tools}>
        {tools.map(({name, label: text}) => (
          <View key={name} style={styles.tool}>
            <Chip
              label={text}
              selected={name === active}
              onPress={() => onActivate(name)}
              testID={`${testID}.tool.${name}`}
            />
          </View>
        ))}
      </Direction>
      <NudgeButtons
        motion={tool.motion}
        onNudge={({x, y}) => tool.change({x: x * tool.step, y: y * tool.step})}
        testID={`${testID}.nudge`}
      />
      <Txt variant="small" color="secondary" center testID={`${testID}.hint`}>
        {tool.hint ?? t('markers.hint')}
      </Txt>
      <PillButton
        kind="link"
        icon="restore"
        label={t('markers.reset')}
        disabled={!onReset}
        onPress={onReset}
        testID={`${testID}.reset`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: space.sm},
  tools: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  tool: {flexBasis: '45%', flexGrow: 1, minWidth: 0},
  views: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly'},
  rounded: {borderRadius: radius.tile},
  loupe: {
    width: size.loupe,
    height: size.loupe,
    overflow: 'hidden',
    borderRadius: size.loupe / 2,
    borderWidth: border.thick,
    borderColor: colors.markerActive,
  },
});
