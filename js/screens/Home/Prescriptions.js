import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ExpiryBadge} from '../../components/prescription/ExpiryBadge';
import {PrescriptionSummary} from '../../components/prescription/PrescriptionSummary';
import {Icon} from '../../components/ui/Icon';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {titleOf} from '../../domain/prescription/Format';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {selectProfileById} from '../../state';
import {border, colors, radius, space} from '../../theme';

function PrescriptionCard({prescription, heading, children, testID}) {
  const navigation = useNavigation();
  const {id, expiryDate, replaced} = prescription;
  return (
    <Touch onPress={() => navigation.navigate('prescription', {id})} style={styles.card} testID={testID}>
      <View style={styles.text}>
        <Txt bold>{heading}</Txt>
        {children}
        <ExpiryBadge expiryDate={expiryDate} replaced={replaced} />
      </View>
      <Icon name="chevron-right" color="secondary" points />
    </Touch>
  );
}

/** The person's current prescription, their next expiry if that is another's, and anyone else's that is near. */
export function Prescriptions({current, expiries: {own, other}}) {
  const {t} = useTranslation();
  const {isPremium} = usePremiumGate();
  const otherName = useSelector((state) => other && selectProfileById(state, other.profileId)?.name);
  return (
    <>
      {current ? (
        <PrescriptionCard
          prescription={current}
          heading={titleOf(t, current)}
          testID={current === own ? 'home.expiry' : 'home.prescription'}>
          {isPremium ? <PrescriptionSummary hideTitle prescription={current} testID="home.powers" /> : null}
        </PrescriptionCard>
      ) : null}
      {own && own !== current ? (
        <PrescriptionCard prescription={own} heading={titleOf(t, own)} testID="home.expiry" />
      ) : null}
      {other ? (
        <PrescriptionCard
          prescription={other}
          heading={t('reminder.title', {name: otherName})}
          testID="home.otherExpiry"
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    borderWidth: border.panel,
    borderColor: colors.hairline,
  },
  text: {flex: 1, gap: space.xs},
});
