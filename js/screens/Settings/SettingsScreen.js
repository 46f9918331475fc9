import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Row} from '../../components/ui/Row';
import {Screen} from '../../components/ui/Screen';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {useSetting} from '../../hooks/useSetting';
import {canNotify} from '../../platform/Notifications';
import {selectActiveProfile} from '../../state';
import {space} from '../../theme';
import {AboutSection} from './AboutSection';
import {BackupSection} from './BackupSection';
import {LanguageRow} from './LanguageRow';
import {PlanSection} from './PlanSection';
import {ReadingDistance} from './ReadingDistance';

export function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const profile = useSelector(selectActiveProfile);
  const [remindersOn, setRemindersOn] = useSetting('remindersOn');
  const [analyticsOn, setAnalyticsOn] = useSetting('analyticsOn');
  return (
    <Screen title={t('home.tile.settings')}>
      <View style={styles.rows}>
        <Row
          icon="account-multiple-outline"
          label={t('common.manageProfiles')}
          detail={profile.name}
          onPress={() => navigation.navigate('profiles')}
          testID="settings.profiles"
        />
        <LanguageRow />
        <ReadingDistance />
        <ToggleRow
          icon="bell-outline"
          label={t('onboarding.remindersTitle')}
          detail={canNotify ? null : t('settings.remindersNeedPhone')}
          value={remindersOn}
          onChange={setRemindersOn}
          testID="settings.reminders"
        />
        <ToggleRow
          icon="bug-outline"
          label={t('settings.analytics')}
          detail={t('settings.analyticsHint')}
          value={analyticsOn}
          onChange={setAnalyticsOn}
          testID="settings.analytics"
        />
      </View>
      <PlanSection />
      <BackupSection />
      <AboutSection />
    </Screen>
  );
}

const styles = StyleSheet.create({rows: {gap: space.md}});
