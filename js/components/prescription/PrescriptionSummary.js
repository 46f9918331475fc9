import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EYES, summariseEye, titleOf} from '../../domain/prescription/Format';
import {space} from '../../theme';
import {Direction} from '../ui/Direction';
import {Txt} from '../ui/Txt';

/** What a prescription is for, and a line of powers for each eye that has any. `hideTitle` leaves only the powers. */
export function PrescriptionSummary({prescription, hideTitle, testID = 'summary'}) {
  const {t} = useTranslation();
  const lines = EYES.map((eye) => [eye, summariseEye(t, prescription[eye])]).filter(([, powers]) => powers);
  return (
    <View>
      {hideTitle ? null : (
        <Txt bold testID={`${testID}.title`}>
          {titleOf(t, prescription)}
        </Txt>
      )}
      {lines.map(([eye, powers]) => (
        <View key={eye} style={styles.line} testID={`${testID}.${eye}`}>
          <Txt variant="small" color="secondary">
            {t(`prescription.eye.${eye}`)}
          </Txt>
          <Direction style={styles.powers}>
            <Txt variant="small">{powers}</Txt>
          </Direction>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  powers: {maxWidth: '100%'},
});
