import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Panel} from '../../components/ui/Panel';
import {Row} from '../../components/ui/Row';
import {Screen} from '../../components/ui/Screen';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {canNotify} from '../../platform/Notifications';
import {selectActiveProfile} from '../../state';
import {AboutPanel} from './AboutPanel';
import {BackupPanel} from './BackupPanel';
import {LanguageRow} from './LanguageRow';
import {PlanPanel} from './PlanPanel';
import {ReadingDistance} from './ReadingDistance';
import {useSetting} from '../../hooks/useSetting';

export function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const profile = useSelector(selectActiveProfile);
  const [remindersOn, setRemindersOn] = useSetting('remindersOn');
  const [analyticsOn, setAnalyticsOn] = useSetting('analyticsOn');
  return (
    <Screen title={t('home.tile.settings')}>
      <Panel>
        <Row
          icon="account-multiple-outline"
          label={t('common.manageProfiles')}
          detail={profile.name}
          onPress={() => navigation.navigate('profiles')}
          testID="settings.profiles"
        />
        <LanguageRow />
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
      </Panel>
      <ReadingDistance />
      <PlanPanel />
      <BackupPanel />
      <AboutPanel />
    </Screen>
  );
}
