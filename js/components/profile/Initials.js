import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {distinctInitials} from '../../domain/text/Text';
import {selectProfiles} from '../../state';
import {profileTints, size, space} from '../../theme';
import {Txt} from '../ui/Txt';

const DIAMETER = size.touch - space.xs;

/** A profile's disc, in a tint and with letters of its own. */
export function Initials({name}) {
  const names = useSelector(selectProfiles).map((profile) => profile.name);
  const others = names.filter((other) => other !== name);
  const backgroundColor = profileTints.at(names.indexOf(name) % profileTints.length);
  return (
    <View aria-hidden style={[styles.disc, {backgroundColor}]}>
      <Txt bold numberOfLines={1} allowFontScaling={false}>
        {distinctInitials(name, others)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
