import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {EmptyState} from '../../components/ui/EmptyState';
import {FaceDiagram} from '../../components/measurement/FaceDiagram';
import {IconLine} from '../../components/ui/IconLine';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {showSaveError} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';
import {canNotify, requestNotificationPermission} from '../../platform/Notifications';
import {finishOnboarding} from '../../state';

const STEPS = {glasses: 'glasses', oval: 'face-recognition', far: 'eye-outline', private: 'shield-lock-outline'};
const PAGE_COUNT = 3;

function HowPage() {
  const {t} = useTranslation();
  return (
    <>
      <FaceDiagram />
      <Txt role="heading" aria-level={2} variant="heading" center testID="onboarding.how">
        {t('onboarding.howTitle')}
      </Txt>
      <Panel>
        {Object.entries(STEPS).map(([name, icon]) => (
          <IconLine key={name} icon={icon} text={t(`onboarding.step.${name}`)} />
        ))}
      </Panel>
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
  const isLast = page === PAGE_COUNT - 1;
  const canAsk = isLast && canNotify;
  const nextLabel = [
    t('onboarding.next'),
    t('onboarding.understand'),
    canNotify ? t('onboarding.skip') : t('onboarding.start'),
  ][page];

  const footer = (
    <>
      <Txt variant="small" color="secondary" center>
        {t('onboarding.page', {page: page + 1, pages: PAGE_COUNT})}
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
      {page === 0 ? <HowPage /> : null}
      {page === 1 ? (
        <EmptyState
          icon="stethoscope"
          title={t('onboarding.noticeTitle')}
          text={t('common.disclaimer')}
          testID="onboarding.notice"
        />
      ) : null}
      {isLast ? (
        <EmptyState
          icon="bell-ring-outline"
          title={t('onboarding.remindersTitle')}
          text={t('onboarding.reminders')}
          testID="onboarding.reminders">
          {canNotify ? null : <Notice text={t('settings.remindersNeedPhone')} />}
        </EmptyState>
      ) : null}
    </Screen>
  );
}
