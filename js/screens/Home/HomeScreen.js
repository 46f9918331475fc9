import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PdVerdict} from '../../components/order/PdVerdict';
import {WhichIsWrong} from '../../components/order/WhichIsWrong';
import {ProfileSwitcher} from '../../components/profile/ProfileSwitcher';
import {BackupNudge} from '../../components/record/BackupNudge';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {space} from '../../theme';
import {NextActions} from './NextActions';
import {PdCard} from './PdCard';
import {Places} from './Places';
import {Prescriptions} from './Prescriptions';
import {useOverview} from './useOverview';

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const {profile, pd, prescription, expiries, step, reason, hasChanged} = useOverview();
  const page = useRef();
  // A new PD, or another person's, must not arrive out of sight.
  useEffect(() => {
    page.current.scrollTo({y: 0, animated: false});
  }, [profile.id, pd?.id]);

  return (
    <Screen
      root
      scrollRef={page}
      title={t('common.appName')}
      action={<ProfileSwitcher testID="home.switcher" />}
      footer={<NextActions step={step} profileId={profile.id} />}>
      <View style={styles.page}>
        <PdCard pd={pd} profile={profile} hasRoom={!prescription && !reason && expiries.others.length === 0} />
        <PdVerdict verdict={reason} variant="small" testID="home.verdict">
          {reason?.records ? (
            <WhichIsWrong records={reason.records} profile={profile} testID="home.whichIsWrong" />
          ) : null}
        </PdVerdict>
        <Prescriptions current={prescription} expiries={expiries} />
        <Places hidden={{order: step === 'order', trends: !hasChanged}} />
        {step === 'typedPd' ? null : (
          <PillButton
            kind="link"
            icon="keyboard-outline"
            label={t('order.typePd')}
            onPress={() => navigation.navigate('typedPd', {profileId: profile.id})}
            testID="home.typePd"
          />
        )}
        <BackupNudge />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({page: {flexGrow: 1, gap: space.sm}});
