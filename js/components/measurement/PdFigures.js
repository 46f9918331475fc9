import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../i18n';
import {border, colors, space} from '../../theme';
import {Direction} from '../ui/Direction';
import {Icon} from '../ui/Icon';
import {PillButton} from '../ui/PillButton';
import {Txt} from '../ui/Txt';
import {usePremiumGate} from '../../hooks/usePremiumGate';

/** A PD as this user may see it: exact with Premium, else to the whole millimetre. */
export const pdText = (valueMm, isPremium, format) =>
  isPremium ? format.mm(valueMm) : `≈ ${format.mm(Math.round(valueMm), 0)}`;

function Figure({label, text, variant = 'heading', lock, style, testID}) {
  return (
    <View style={[styles.figure, style]}>
      <Txt color="secondary" center>
        {label}
      </Txt>
      <View style={styles.value}>
        <Txt variant={variant} center testID={testID}>
          {text}
        </Txt>
        {lock}
      </View>
    </View>
  );
}

/** A measurement's values behind the Premium gate, with test ids `<testID>.farPd`, `.nearPd`, `.lock` and so on. */
export function PdFigures({measurement, testID}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {isPremium, openPaywall} = usePremiumGate();
  const {farPdMm, nearPdMm, readingDistanceMm, rightPdMm, leftPdMm} = measurement;
  const lock = (
    <View testID={`${testID}.lock`}>
      <Icon name="lock" color="secondary" />
    </View>
  );
  return (
    <View style={styles.figures}>
      <Figure
        label={t('pd.far')}
        text={pdText(farPdMm, isPremium, format)}
        variant="figure"
        lock={isPremium ? null : lock}
        testID={`${testID}.farPd`}
      />
      <Figure
        label={t('pd.nearAt', {distance: format.mm(readingDistanceMm, 0)})}
        text={pdText(nearPdMm, isPremium, format)}
        testID={`${testID}.nearPd`}
      />
      {isPremium && rightPdMm !== null ? (
        <Direction style={styles.eyes}>
          <Figure label={t('pd.right')} text={format.mm(rightPdMm)} style={styles.eye} testID={`${testID}.rightPd`} />
          <Figure label={t('pd.left')} text={format.mm(leftPdMm)} style={styles.eye} testID={`${testID}.leftPd`} />
        </Direction>
      ) : null}
      {isPremium ? null : (
        <PillButton
          kind="link"
          icon="lock-open-outline"
          label={t('pd.unlock')}
          onPress={openPaywall}
          testID={`${testID}.unlock`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {gap: space.sm},
  figure: {alignItems: 'center'},
  value: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm},
  eyes: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: border.thin,
    borderColor: colors.hairline,
  },
  eye: {flex: 1, justifyContent: 'space-between'},
});
