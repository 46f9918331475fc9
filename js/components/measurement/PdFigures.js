import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {pdText, showsExactPd} from '../../domain/wording/PdText';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useFormat} from '../../i18n';
import {border, colors, space} from '../../theme';
import {Direction} from '../ui/Direction';
import {Icon} from '../ui/Icon';
import {PillButton} from '../ui/PillButton';
import {Txt} from '../ui/Txt';

/** A label with its value, which screen readers say together. */
function Figure({label, text, variant = 'title', lockID, style, testID}) {
  return (
    <View accessible style={[styles.figure, style]} testID={`${testID}.figure`}>
      <Txt variant="small" color="secondary" center>
        {label}
      </Txt>
      <View style={styles.value}>
        <Txt variant={variant} center testID={testID}>
          {text}
        </Txt>
        {lockID ? (
          <View testID={lockID}>
            <Icon name="lock" color="secondary" />
          </View>
        ) : null}
      </View>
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
  const nearLabel = readingDistanceMm
    ? t('pd.nearAt', {distance: format.unbrokenMm(readingDistanceMm, 0)})
    : t('pd.near');
  const side = (name, label, valueMm) => (
    <Figure label={label} text={pdText(valueMm, isExact, format)} style={styles.side} testID={`${testID}.${name}`} />
  );
  return (
    <View style={styles.figures}>
      <Figure
        label={t('pd.far')}
        text={pdText(farPdMm, isExact, format)}
        variant="figure"
        lockID={isExact ? null : `${testID}.lock`}
        testID={`${testID}.farPd`}
      />
      {children}
      {nearPdMm !== null || hasEyes ? (
        <Direction style={styles.others}>
          {hasEyes ? side('rightPd', t('pd.right'), rightPdMm) : null}
          {hasEyes ? side('leftPd', t('pd.left'), leftPdMm) : null}
          {nearPdMm === null ? null : side('nearPd', nearLabel, nearPdMm)}
          {isExact ? null : (
            <PillButton
              kind="link"
              label={t('pd.unlock')}
              onPress={openPaywall}
              style={styles.unlock}
              testID={`${testID}.unlock`}
            />
          )}
        </Direction>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {gap: space.sm},
  figure: {flexShrink: 1, alignItems: 'center'},
  value: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm},
  unlock: {flexGrow: 1, flexBasis: '25%', minWidth: 'auto', paddingVertical: 0},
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
