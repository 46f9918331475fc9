import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shownErrorMm} from '../../domain/optics/ExpectedError';
import {pdText, showsExactPd} from '../../domain/wording/PdText';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useFormat} from '../../i18n';
import {border, colors, size, space, type} from '../../theme';
import {Direction} from '../ui/Direction';
import {IconButton} from '../ui/IconButton';
import {PillButton} from '../ui/PillButton';
import {Txt} from '../ui/Txt';

/** The tenths of a PD with a wider error than this are not worth paying for, so they are not advertised. */
const MAX_UNLOCK_ERROR_MM = 2;

/** A label with its value and any error, which screen readers say together. */
function Figure({label, text, errorMm, errorID, isMain, style, testID}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View accessible style={[styles.figure, style]} testID={`${testID}.figure`}>
      <Txt variant="small" color="secondary" center style={styles.label}>
        {label}
      </Txt>
      <Txt variant={isMain ? 'figure' : 'title'} center testID={testID}>
        {text}
      </Txt>
      {errorMm ? (
        <Txt variant={isMain ? 'title' : 'small'} color="secondary" center testID={errorID}>
          {t('pd.plusMinus', {error: format.unbrokenMm(shownErrorMm(errorMm))})}
        </Txt>
      ) : null}
    </View>
  );
}

/**
 * A scan's or a typed PD's values behind the Premium gate, with test ids `<testID>.farPd`, `.error`, `.lock` and so on.
 * The errors are unrounded.
 */
export function PdFigures({measurement, errorMm, eyeErrorMm, testID}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {isPremium, openPaywall} = usePremiumGate();
  const {farPdMm, nearPdMm, readingDistanceMm, rightPdMm, leftPdMm} = measurement;
  const isExact = showsExactPd(measurement, isPremium);
  const hasEyes = isExact && rightPdMm !== null;
  const nearLabel = readingDistanceMm
    ? t('pd.nearAt', {distance: format.unbrokenMm(readingDistanceMm, 0)})
    : t('pd.near');
  const side = (name, label, valueMm, sideErrorMm) => (
    <Figure
      label={label}
      text={pdText(valueMm, isExact, format)}
      errorMm={sideErrorMm}
      errorID={`${testID}.${name}Error`}
      style={[styles.side, hasEyes && eyeErrorMm && !sideErrorMm && styles.withoutError]}
      testID={`${testID}.${name}`}
    />
  );
  return (
    <View style={styles.figures}>
      <View style={styles.main}>
        {isExact ? null : <View style={styles.counterweight} />}
        <Figure
          isMain
          label={t('pd.far')}
          text={pdText(farPdMm, isExact, format)}
          errorMm={errorMm}
          errorID={`${testID}.error`}
          testID={`${testID}.farPd`}
        />
        {isExact ? null : (
          <IconButton
            icon="lock"
            color="secondary"
            label={t('pd.unlock')}
            onPress={openPaywall}
            style={styles.lock}
            testID={`${testID}.lock`}
          />
        )}
      </View>
      {nearPdMm !== null || hasEyes ? (
        <Direction style={styles.others}>
          {hasEyes ? side('rightPd', t('pd.right'), rightPdMm, eyeErrorMm) : null}
          {hasEyes ? side('leftPd', t('pd.left'), leftPdMm, eyeErrorMm) : null}
          {nearPdMm === null ? null : side('nearPd', nearLabel, nearPdMm)}
          {!isExact && errorMm <= MAX_UNLOCK_ERROR_MM ? (
            <PillButton
              kind="link"
              label={t('pd.unlock')}
              onPress={openPaywall}
              style={styles.unlock}
              testID={`${testID}.unlock`}
            />
          ) : null}
        </Direction>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {gap: space.sm},
  main: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  // The lock's target reaches into the panel's padding, so that the number keeps to one line on a small phone.
  lock: {marginEnd: -space.md},
  // Keeps the number centred beside the lock, and gives way first.
  counterweight: {width: size.touch - space.md, flexShrink: 1000},
  figure: {flexShrink: 1, alignItems: 'center'},
  label: {flexGrow: 1},
  unlock: {flexGrow: 1, flexBasis: '25%', minWidth: 'auto', paddingVertical: 0},
  others: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: border.thin,
    borderColor: colors.hairline,
  },
  side: {flexGrow: 1, flexBasis: '30%', minWidth: 'auto'},
  withoutError: {paddingBottom: type.small.lineHeight},
});
