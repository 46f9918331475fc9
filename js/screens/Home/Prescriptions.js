import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ExpiryBadge} from '../../components/prescription/ExpiryBadge';
import {PrescriptionSummary} from '../../components/prescription/PrescriptionSummary';
import {Touch} from '../../components/ui/Touch';
import {UserText} from '../../components/ui/UserText';
import {titleOf} from '../../domain/prescription/Format';
import {findById} from '../../domain/records/Records';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {selectProfiles} from '../../state';
import {border, colors, radius, space} from '../../theme';

function PrescriptionRow({prescription, heading, children, testID}) {
  const navigation = useNavigation();
  const {id, expiryDate, replaced} = prescription;
  return (
    <Touch onPress={() => navigation.navigate('prescription', {id})} style={styles.row} testID={testID}>
      <View style={styles.head}>
        <UserText bold>{heading}</UserText>
        <ExpiryBadge expiryDate={expiryDate} replaced={replaced} />
      </View>
      {children}
    </Touch>
  );
}

/** The person's current prescription with its powers, and a line for each other expiry of `expiryWarnings`. */
export function Prescriptions({current, expiries: {own, others}}) {
  const {t} = useTranslation();
  const {isPremium} = usePremiumGate();
  const profiles = useSelector(selectProfiles);
  const mine = [...new Set([current, ...own])].filter(Boolean);
  const soonest = own[0] ?? current;
  return mine.length + others.length > 0 ? (
    <View style={styles.card}>
      {mine.map((one) => (
        <PrescriptionRow
          key={one.id}
          prescription={one}
          heading={titleOf(t, one)}
          testID={one === soonest ? 'home.expiry' : 'home.prescription'}>
          {isPremium && one === current ? (
            <PrescriptionSummary hideTitle prescription={one} testID="home.powers" />
          ) : null}
        </PrescriptionRow>
      ))}
      {others.map((one) => (
        <PrescriptionRow
          key={one.id}
          prescription={one}
          heading={`${findById(profiles, one.profileId).name} · ${t(`prescription.kind.${one.kind}`)}`}
          testID="home.otherExpiry"
        />
      ))}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    borderRadius: radius.panel,
    borderWidth: border.panel,
    borderColor: colors.hairline,
  },
  row: {justifyContent: 'center', gap: space.xxs, paddingVertical: space.sm},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
