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

/** The person's current prescription, then each other expiry of `expiryWarnings`, as rows for `PrescriptionsCard`. */
export function prescriptionRows(current, {own, others}) {
  const soonest = own[0] ?? current;
  const mine = [...new Set([current, ...own])].filter(Boolean);
  return [
    ...mine.map((one) => ({
      prescription: one,
      isOwn: true,
      testID: one === soonest ? 'home.expiry' : 'home.prescription',
    })),
    ...others.map((one) => ({prescription: one, testID: 'home.otherExpiry'})),
  ];
}

/** A card of `rows`, in which the prescription `withPowers` shows them. */
export function PrescriptionsCard({rows, withPowers}) {
  const {t} = useTranslation();
  const {isPremium} = usePremiumGate();
  const profiles = useSelector(selectProfiles);
  const ownerAndKind = ({profileId, kind}) =>
    `${findById(profiles, profileId).name} · ${t(`prescription.kind.${kind}`)}`;
  return rows.length > 0 ? (
    <View style={styles.card}>
      {rows.map(({prescription, isOwn, testID}) => (
        <PrescriptionRow
          key={prescription.id}
          prescription={prescription}
          heading={isOwn ? titleOf(t, prescription) : ownerAndKind(prescription)}
          testID={testID}>
          {isPremium && prescription === withPowers ? (
            <PrescriptionSummary hideTitle prescription={prescription} testID="home.powers" />
          ) : null}
        </PrescriptionRow>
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
