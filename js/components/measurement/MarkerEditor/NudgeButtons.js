import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../theme';
import {Direction} from '../../ui/Direction';
import {IconButton} from '../../ui/IconButton';

/** The buttons for each way that a marker can change: [name, icon, x, y]. */
const SIDEWAYS = [
  ['left', 'arrow-left', -1, 0],
  ['right', 'arrow-right', 1, 0],
];
const BUTTONS = {
  sideways: SIDEWAYS,
  free: [SIDEWAYS[0], ['up', 'arrow-up', 0, -1], ['down', 'arrow-down', 0, 1], SIDEWAYS[1]],
  size: [
    ['smaller', 'minus', -1, 0],
    ['larger', 'plus', 1, 0],
  ],
};

export function NudgeButtons({motion, onNudge, testID}) {
  const {t} = useTranslation();
  return (
    <Direction style={styles.row}>
      {BUTTONS[motion].map(([name, icon, x, y]) => (
        <IconButton
          key={name}
          outlined
          repeats
          icon={icon}
          label={t(`markers.nudge.${name}`)}
          onPress={() => onNudge({x, y})}
          testID={`${testID}.${name}`}
        />
      ))}
    </Direction>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', justifyContent: 'center', gap: space.md}});
