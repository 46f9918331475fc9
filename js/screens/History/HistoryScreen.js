import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from '../../components/ui/Chip';
import {DeleteRecordDialog} from '../../components/record/DeleteRecordDialog';
import {EmptyState} from '../../components/ui/EmptyState';
import {Field} from '../../components/ui/Field';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useToday} from '../../hooks/useToday';
import {createRowText, isPrescription, mergeNewestFirst} from '../../domain/history';
import {useFormat} from '../../i18n';
import {selectMeasurements, selectPrescriptions, selectProfiles} from '../../state';
import {border, colors, space} from '../../theme';
import {HistoryRow} from './HistoryRow';
import {useSearch} from './useSearch';

const idOf = (record) => record.id;

export function HistoryScreen({navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {isPremium} = usePremiumGate();
  const profiles = useSelector(selectProfiles);
  const measurements = useSelector(selectMeasurements);
  const prescriptions = useSelector(selectPrescriptions);
  const [typed, setTyped] = useState('');
  const [profileId, setProfileId] = useState(null);
  const [doomed, setDoomed] = useState(null);

  const all = useMemo(() => mergeNewestFirst(measurements, prescriptions), [measurements, prescriptions]);
  const ofProfile = useMemo(
    () => (profileId ? all.filter((record) => record.profileId === profileId) : all),
    [all, profileId],
  );
  const {linesOf, shownText} = useMemo(
    () => createRowText({t, format, isPremium, today}),
    [t, format, isPremium, today],
  );
  const {found, query} = useSearch({records: ofProfile, profiles, typed, shownText});
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, profileId]);
  const open = useCallback(
    (record) => navigation.navigate(isPrescription(record) ? 'prescription' : 'measurement', {id: record.id}),
    [navigation],
  );
  const renderRow = useCallback(
    ({item}) => (
      <HistoryRow
        record={item}
        profile={profiles.find(({id}) => id === item.profileId)}
        isPremium={isPremium}
        linesOf={linesOf}
        onOpen={open}
        onDelete={setDoomed}
      />
    ),
    [profiles, isPremium, linesOf, open],
  );

  if (all.length === 0) {
    return (
      <Screen title={t('home.tile.history')}>
        <EmptyState icon="history" title={t('history.empty')} testID="history.empty">
          <PillButton
            icon="face-recognition"
            label={t('home.measure')}
            onPress={() => navigation.navigate('measure')}
            testID="history.measure"
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('home.tile.history')} scroll={false}>
      <View style={styles.filters}>
        <View style={styles.inset}>
          <Field
            hideLabel
            label={t('history.search')}
            placeholder={t('history.search')}
            value={typed}
            onChangeText={setTyped}
            autoCorrect={false}
            autoCapitalize="none"
            clearButtonMode="while-editing"
            enterKeyHint="search"
            testID="history.search"
          />
        </View>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('common.profile')}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.inset, styles.chips]}>
          {[{id: null, name: t('history.everyone')}, ...profiles].map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              selected={id === profileId}
              onPress={() => setProfileId(id)}
              testID={`history.profile.${id ?? 'all'}`}
            />
          ))}
        </ScrollView>
      </View>
      <FlatList
        ref={list}
        data={found}
        keyExtractor={idOf}
        renderItem={renderRow}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('history.noMatches')}
            text={t('history.noMatchesText')}
            testID="history.noMatches"
          />
        }
        testID="history.list"
      />
      <DeleteRecordDialog record={doomed} onClose={() => setDoomed(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {gap: space.sm, paddingVertical: space.md, borderBottomWidth: border.thin, borderColor: colors.hairline},
  inset: {paddingHorizontal: space.lg},
  chips: {gap: space.sm},
});
