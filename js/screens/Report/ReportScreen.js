import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AdviceButton} from '../../components/order/AdviceButton';
import {useLanguage} from '../../components/order/useLanguage';
import {ProfileDetailsSheet} from '../../components/profile/ProfileDetailsSheet';
import {EmptyState} from '../../components/ui/EmptyState';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {faultOf} from '../../domain/order/Order';
import {paperFor} from '../../domain/report/Paper';
import {describeFault} from '../../domain/wording/ShareText';
import {deviceRegion} from '../../platform/Locale';
import {selectSettings} from '../../state';
import {ReportChoices} from './ReportChoices';
import {ReportPreview, ReportProgress} from './ReportPreview';
import {useReportChoice} from './useReportChoice';
import {useReportPdf} from './useReportPdf';
import {useReportShare} from './useReportShare';

function NoMeasurement({profile}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="file-document-outline"
      title={t('report.emptyTitle', {name: profile.name})}
      text={t('report.empty')}
      testID="report.empty">
      <AdviceButton advice="measure" profileId={profile.id} testID="report.measure" />
      <AdviceButton advice="typedPd" profileId={profile.id} kind="link" testID="report.typePd" />
    </EmptyState>
  );
}

function Warnings({choice: {measurement, prescription, today}}) {
  const language = useLanguage();
  const fault = prescription && describeFault({fault: faultOf(prescription, today), lenses: prescription}, language);
  return (
    <>
      {measurement?.sample ? <Notice tone="warning" text={language.t('pd.sample')} testID="report.sample" /> : null}
      {fault ? <Notice tone="warning" text={fault} testID="report.fault" /> : null}
    </>
  );
}

/** Whether a profile has only the name that the app gave it, which tells an optician nothing. */
function useIsNameless({id, name, fullName}) {
  const {t} = useTranslation();
  const starterId = useSelector((state) => selectSettings(state).starterProfileId);
  return !fullName && (id === starterId || name === t('onboarding.firstProfile'));
}

export function ReportScreen({navigation, route}) {
  const {t} = useTranslation();
  const [paper] = useState(() => paperFor(deviceRegion()));
  const choice = useReportChoice(route.params);
  const {profile, isWhole} = choice;
  const {pdf, failed, fail, retry} = useReportPdf(choice, paper);
  const {share, sharing} = useReportShare({pdf, failed});
  const isNameless = useIsNameless(profile);
  // The sheet for the name opens to 'edit' it, or to 'ask' for it on the way to the first export.
  const [sheet, setSheet] = useState(null);
  const [asked, setAsked] = useState(false);

  const finishSheet = () => {
    setSheet(null);
    if (sheet === 'ask') {
      setAsked(true);
      share();
    }
  };
  const footer = isWhole && (
    <PillButton
      icon="share-variant"
      label={t('report.share')}
      disabled={!pdf}
      busy={sharing}
      onPress={isNameless && !asked ? () => setSheet('ask') : share}
      testID="report.share"
    />
  );
  return (
    <Screen title={t('report.title')} footer={footer} testID="report.screen">
      {pdf?.anyMissing ? <Notice tone="danger" text={t('report.missingPhoto')} testID="report.missingPhoto" /> : null}
      <ReportChoices choice={choice} onChange={navigation.setParams} onEditDetails={() => setSheet('edit')} />
      {isWhole ? <Warnings choice={choice} /> : <NoMeasurement profile={profile} />}
      {failed ? (
        <Notice tone="danger" text={t('report.failed')} testID="report.failed">
          <PillButton kind="secondary" label={t('common.retry')} onPress={retry} testID="report.retry" />
        </Notice>
      ) : null}
      {isWhole && !pdf && !failed ? <ReportProgress paper={paper} /> : null}
      {pdf ? <ReportPreview key={pdf.uri} pdf={pdf} paper={paper} onError={fail} /> : null}
      {sheet ? (
        <ProfileDetailsSheet
          profile={profile}
          title={sheet === 'ask' ? t('report.askName') : t('report.details')}
          needsName={sheet === 'ask'}
          onSaved={finishSheet}
          onClose={() => setSheet(null)}>
          {sheet === 'ask' ? (
            <PillButton
              kind="link"
              label={t('report.keepName', {name: profile.name})}
              onPress={finishSheet}
              testID="report.keepName"
            />
          ) : null}
        </ProfileDetailsSheet>
      ) : null}
    </Screen>
  );
}
