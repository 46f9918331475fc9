import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {IconLine} from '../../components/ui/IconLine';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {showSaveError} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {canNotify, requestNotificationPermission} from '../../platform/Notifications';
import {finishOnboarding} from '../../state';
import {space} from '../../theme';
import {EyeTestPicture, PdPicture, ReminderPicture} from './Pictures';

/** Each page's picture and title, and its points as a string's key with an icon. */
const PAGES = [
  {
    name: 'how',
    Picture: PdPicture,
    title: 'onboarding.howTitle',
    points: {
      'onboarding.step.glasses': 'glasses',
      'onboarding.step.oval': 'face-recognition',
      'onboarding.step.far': 'eye-outline',
    },
  },
  {
    name: 'notice',
    Picture: EyeTestPicture,
    title: 'onboarding.noticeTitle',
    points: {
      'common.disclaimer': 'stethoscope',
      'onboarding.step.error': 'plus-minus-variant',
      'onboarding.step.private': 'shield-lock-outline',
    },
  },
  {
    name: 'reminders',
    Picture: ReminderPicture,
    title: 'onboarding.remindersTitle',
    points: {
      'onboarding.step.family': 'account-multiple-outline',
      'onboarding.reminders': 'bell-ring-outline',
      ...(canNotify ? {} : {'settings.remindersNeedPhone': 'cellphone'}),
    },
  },
];

function Page({name, Picture, title, points}) {
  const {t} = useTranslation();
  return (
    <>
      <Picture />
      <Txt role="heading" aria-level={2} variant="heading" center testID={`onboarding.${name}`}>
        {t(title)}
      </Txt>
      <View style={styles.points}>
        {Object.entries(points).map(([key, icon]) => (
          <IconLine key={key} icon={icon} text={t(key)} />
        ))}
      </View>
    </>
  );
}

export function OnboardingScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [page, setPage] = useState(0);
  const [busy, setBusy] = useState(false);

  const finish = async (ask) => {
    setBusy(true);
    if (ask) {
      // The Vault offers the permission again, so a failed request need not stop anyone here.
      await requestNotificationPermission().catch(() => {});
    }
    await dispatch(finishOnboarding(t('onboarding.firstProfile'))).catch(showSaveError);
    setBusy(false);
  };
  const isLast = page === PAGES.length - 1;
  const canAsk = isLast && canNotify;
  const nextLabel = [
    t('onboarding.next'),
    t('onboarding.understand'),
    canNotify ? t('onboarding.skip') : t('onboarding.start'),
  ][page];

  const footer = (
    <>
      <Txt variant="small" color="secondary" center>
        {t('onboarding.page', {page: page + 1, pages: PAGES.length})}
      </Txt>
      {canAsk ? (
        <PillButton
          label={t('onboarding.allow')}
          disabled={busy}
          onPress={() => finish(true)}
          testID="onboarding.allow"
        />
      ) : null}
      <PillButton
        kind={canAsk ? 'secondary' : 'primary'}
        label={nextLabel}
        disabled={busy}
        onPress={() => (isLast ? finish(false) : setPage(page + 1))}
        testID="onboarding.next"
      />
    </>
  );
  return (
    <Screen root title={t('common.appName')} footer={footer}>
      <Page {...PAGES[page]} />
    </Screen>
  );
}

const styles = StyleSheet.create({points: {gap: space.md, paddingHorizontal: space.sm, paddingBottom: space.sm}});
