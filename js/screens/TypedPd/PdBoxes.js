import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Direction} from '../../components/ui/Direction';
import {Field} from '../../components/ui/Field';
import {Txt} from '../../components/ui/Txt';
import {space} from '../../theme';

/**
 * The boxes for a paper's PD values. `problem` is `readTypedPd`'s {error, field}, shown beside its box.
 * Children take the place of the hint under the first box.
 */
export function PdBoxes({boxes, onChange, problem, children}) {
  const {t} = useTranslation();
  const box = (field, label, keyboardType = 'decimal-pad') => (
    <Field
      label={label}
      value={boxes[field]}
      onChangeText={(text) => onChange({[field]: text})}
      error={problem?.field === field ? t(`calibration.knownError.${problem.error}`) : null}
      keyboardType={keyboardType}
      autoCorrect={false}
      testID={`typedPd.${field.replace('Mm', '')}`}
    />
  );
  return (
    <>
      <View style={styles.first}>
        {box('farPdMm', t('calibration.knownLabel'), 'numbers-and-punctuation')}
        {children ?? (
          <Txt variant="small" color="secondary">
            {t('calibration.knownHint')}
          </Txt>
        )}
      </View>
      <Txt color="secondary">{t('typedPd.optional')}</Txt>
      <Direction style={styles.eyes}>
        <View style={styles.eye}>{box('rightPdMm', t('pd.right'))}</View>
        <View style={styles.eye}>{box('leftPdMm', t('pd.left'))}</View>
      </Direction>
      {box('nearPdMm', t('pd.near'))}
    </>
  );
}

const styles = StyleSheet.create({
  first: {gap: space.xs},
  eyes: {flexDirection: 'row', gap: space.sm},
  eye: {flex: 1},
});
