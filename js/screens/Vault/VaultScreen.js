import {memo, useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/ui/EmptyState';
import {ExpiryBadge} from '../../components/prescription/ExpiryBadge';
import {Icon} from '../../components/ui/Icon';
import {PillButton} from '../../components/ui/PillButton';
import {PrescriptionSummary} from '../../components/prescription/PrescriptionSummary';
import {Screen} from '../../components/ui/Screen';
import {StoredPhoto} from '../../components/record/StoredPhoto';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {currentFirst} from '../../domain/prescription/Current';
import {titleOf} from '../../domain/prescription/Format';
import {useToday} from '../../hooks/useToday';
import {useFormat} from '../../i18n';
import {selectActiveProfile, selectPrescriptions, selectProfiles} from '../../state';
import {border, colors, radius, size, space} from '../../theme';
import {ReminderBanner} from './ReminderBanner';

const VaultRow = memo(function VaultRow({prescription, onOpen}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, replaced, expiryDate, frontPhotoUri} = prescription;
  return (
    <Touch onPress={() => onOpen(id)} style={styles.row} testID="vault.row">
      <View style={styles.line}>
        <StoredPhoto name={frontPhotoUri} thumbnail label={t('prescription.photo.front')} style={styles.thumbnail} />
        <View style={styles.text}>
          <Txt variant="title" testID="vault.summary.title">
            {titleOf(t, prescription)}
          </Txt>
          <Txt color="secondary">{t('vault.expiry', {date: format.date(expiryDate)})}</Txt>
        </View>
        <Icon name="chevron-right" color="secondary" points />
      </View>
      <PrescriptionSummary prescription={prescription} hideTitle testID="vault.summary" />
      <ExpiryBadge expiryDate={expiryDate} replaced={replaced} testID="vault.badge" />
    </Touch>
  );
});

const renderHeading = ({section}) => (
  <Txt role="heading" aria-level={2} variant="title" color="primary" style={styles.heading} testID="vault.profile">
    {section.name}
  </Txt>
);

/** One section for each profile that has prescriptions, the active profile first, and in each the current one first. */
function useSections() {
  const prescriptions = useSelector(selectPrescriptions);
  const profiles = useSelector(selectProfiles);
  const active = useSelector(selectActiveProfile);
  const today = useToday();
  return useMemo(
    () =>
      [active, ...profiles.filter(({id}) => id !== active.id)]
        .map(({id, name}) => ({
          key: id,
          name,
          data: currentFirst(
            prescriptions.filter(({profileId}) => profileId === id),
            today,
          ),
        }))
        .filter(({data}) => data.length > 0),
    [prescriptions, profiles, active, today],
  );
}

export function VaultScreen({navigation}) {
  const {t} = useTranslation();
  const sections = useSections();
  const open = useCallback((id) => navigation.navigate('prescription', {id}), [navigation]);
  const add = (
    <PillButton
      icon="plus"
      label={t('vault.add')}
      onPress={() => navigation.navigate('prescriptionEditor')}
      testID="vault.add"
    />
  );
  return (
    <Screen title={t('home.tile.vault')} scroll={false} footer={add}>
      <SectionList
        sections={sections}
        renderItem={({item}) => <VaultRow prescription={item} onOpen={open} />}
        renderSectionHeader={renderHeading}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={ReminderBanner}
        ListHeaderComponentStyle={styles.banner}
        ListEmptyComponent={
          <EmptyState
            icon="file-document-outline"
            title={t('vault.empty')}
            text={t('vault.emptyText')}
            testID="vault.empty"
          />
        }
        contentContainerStyle={styles.list}
        testID="vault.list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg},
  banner: {paddingTop: space.md},
  heading: {paddingTop: space.md},
  row: {
    gap: space.sm,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radius.panel,
    borderWidth: border.panel,
    borderColor: colors.hairline,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  thumbnail: {width: size.thumbnail, height: size.thumbnail, borderRadius: radius.tile},
  text: {flex: 1},
});
