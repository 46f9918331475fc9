import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isTypedPd} from '../../domain/optics/CurrentPd';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useFormat} from '../../i18n';
import {border, colors, space} from '../../theme';
import {Direction} from '../ui/Direction';
import {IconButton} from '../ui/IconButton';
import {Txt} from '../ui/Txt';

/** Whether this user sees a record's exact values. What they typed in themselves is never locked. */
export const showsExactPd = (measurement, isPremium) => isPremium || isTypedPd(measurement);

/** A PD as this user may see it: exact, or else to the whole millimetre. */
export const pdText = (valueMm, isExact, format) =>
  isExact ? format.mm(valueMm) : `≈ ${format.mm(Math.round(valueMm), 0)}`;

/** A label with its value, which screen readers say together. */
function Figure({label, text, variant = 'title', style, testID}) {
  return (
    <View accessible style={[styles.figure, style]} testID={`${testID}.figure`}>
      <Txt variant="small" color="secondary" center>
        {label}
      </Txt>
      <Txt variant={variant} center testID={testID}>
        {text}
      </Txt>
    </View>
  );
}

/**
 * A scan's or a typed PD's values behind the Premium gate, with test ids `<testID>.farPd`, `.nearPd`, `.lock` and so
 * on. Children stand right under the far PD.
 */
export function PdFigures({measurement, children, testID}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {isPremium, openPaywall} = usePremiumGate();
  const {farPdMm, nearPdMm, readingDistanceMm, rightPdMm, leftPdMm} = measurement;
  const isExact = showsExactPd(measurement, isPremium);
  const hasEyes = isExact && rightPdMm !== null;
  const nearLabel = readingDistanceMm ? t('pd.nearAt', {distance: format.mm(readingDistanceMm, 0)}) : t('pd.near');
  const side = (name, label, valueMm) => (
    <Figure label={label} text={pdText(valueMm, isExact, format)} style={styles.side} testID={`${testID}.${name}`} />
  );
  return (
    <View style={styles.figures}>
      <View style={styles.far}>
        <Figure
          label={t('pd.far')}
          text={pdText(farPdMm, isExact, format)}
          variant="figure"
          testID={`${testID}.farPd`}
        />
        {isExact ? null : (
          <View testID={`${testID}.lock`}>
            <IconButton outlined icon="lock" label={t('pd.unlock')} onPress={openPaywall} testID={`${testID}.unlock`} />
          </View>
        )}
      </View>
      {children}
      {nearPdMm !== null || hasEyes ? (
        <Direction style={styles.others}>
          {hasEyes ? side('rightPd', t('pd.right'), rightPdMm) : null}
          {hasEyes ? side('leftPd', t('pd.left'), leftPdMm) : null}
          {nearPdMm === null ? null : side('nearPd', nearLabel, nearPdMm)}
        </Direction>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {gap: space.sm},
  figure: {flexShrink: 1, alignItems: 'center'},
  far: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', justifyContent: 'center', gap: space.md},
  others: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: border.thin,
    borderColor: colors.hairline,
  },
  side: {flexGrow: 1, flexBasis: '30%', minWidth: 'auto', justifyContent: 'space-between'},
});
