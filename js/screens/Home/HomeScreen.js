import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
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
import {prescriptionRows, PrescriptionsCard} from './PrescriptionsCard';
import {useOverview} from './useOverview';

/** A window this tall holds the PD's picture and a prescription. */
const ROOMY_WINDOW = 800;

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const {profile, pd, prescription, expiries, step, reason, hasChanged} = useOverview();
  const rows = prescriptionRows(prescription, expiries);
  // No more stand above the tiles than leave those in view on a small phone.
  const rowsAbove = reason ? 2 : 3;
  const {height} = useWindowDimensions();
  const hasRoom = !reason && rows.length <= (height < ROOMY_WINDOW ? 0 : 1);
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
        <PdCard pd={pd} profile={profile} hasRoom={hasRoom} />
        <PdVerdict verdict={reason} variant="small" testID="home.verdict">
          {reason?.records ? (
            <WhichIsWrong records={reason.records} profile={profile} testID="home.whichIsWrong" />
          ) : null}
        </PdVerdict>
        <PrescriptionsCard
          rows={rows.slice(0, rowsAbove)}
          withPowers={reason?.records && rows.length > 1 ? null : prescription}
        />
        <Places hidden={{order: step === 'order', trends: !hasChanged}} />
        <PrescriptionsCard rows={rows.slice(rowsAbove)} />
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
