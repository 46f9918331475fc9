import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {EmptyState} from '../../components/ui/EmptyState';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {showSaveError, showToast} from '../../components/ui/Toasts';
import {paperFor} from '../../domain/report/Paper';
import {deviceRegion} from '../../platform/Locale';
import {shareFile} from '../../platform/Share';
import {updateSettings} from '../../state';
import {ReportChoices} from './ReportChoices';
import {ReportPreview, ReportProgress} from './ReportPreview';
import {useReportChoice} from './useReportChoice';
import {useReportPdf} from './useReportPdf';

function ShareButton({pdf}) {
  const {t} = useTranslation();
  const [busy, setBusy] = useState(false);
  const share = async () => {
    setBusy(true);
    try {
      if ((await shareFile({uri: pdf.uri, name: pdf.name, type: 'application/pdf'})) === 'downloaded') {
        showToast(t('report.downloaded'));
      }
    } catch {
      showToast(t('report.shareFailed'));
    }
    setBusy(false);
  };
  return (
    <PillButton
      icon="share-variant"
      label={t('report.share')}
      disabled={!pdf}
      busy={busy}
      onPress={share}
      testID="report.share"
    />
  );
}

function NoMeasurement({profile, navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  // A result is saved to the active profile unless the user says otherwise.
  const measure = () =>
    dispatch(updateSettings({activeProfileId: profile.id})).then(() => navigation.navigate('measure'), showSaveError);
  return (
    <EmptyState
      icon="file-document-outline"
      title={t('report.emptyTitle', {name: profile.name})}
      text={t('report.empty')}
      testID="report.empty">
      <PillButton icon="camera-outline" label={t('report.measure')} onPress={measure} testID="report.measure" />
    </EmptyState>
  );
}

export function ReportScreen({navigation, route}) {
  const {t} = useTranslation();
  const [paper] = useState(() => paperFor(deviceRegion()));
  const choice = useReportChoice(route.params);
  const {pdf, failed, fail, retry} = useReportPdf(choice, paper);
  const {profile, measurement} = choice;
  return (
    <Screen title={t('report.title')} footer={measurement && <ShareButton pdf={pdf} />} testID="report.screen">
      {pdf?.anyMissing ? <Notice tone="danger" text={t('report.missingPhoto')} testID="report.missingPhoto" /> : null}
      <ReportChoices choice={choice} onChange={navigation.setParams} />
      {measurement ? null : <NoMeasurement profile={profile} navigation={navigation} />}
      {measurement?.sample ? <Notice tone="warning" text={t('pd.sample')} testID="report.sample" /> : null}
      {failed ? (
        <Notice tone="danger" text={t('report.failed')} testID="report.failed">
          <PillButton kind="secondary" label={t('common.retry')} onPress={retry} testID="report.retry" />
        </Notice>
      ) : null}
      {measurement && !pdf && !failed ? <ReportProgress paper={paper} /> : null}
      {pdf ? <ReportPreview key={pdf.uri} pdf={pdf} paper={paper} onError={fail} /> : null}
    </Screen>
  );
}
