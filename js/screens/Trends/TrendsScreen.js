import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {WhoIsMeasured} from '../../components/profile/WhoIsMeasured';
import {EmptyState} from '../../components/ui/EmptyState';
import {Panel} from '../../components/ui/Panel';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {EYES, fieldName, formatPower} from '../../domain/prescription/Format';
import {pdSeries, sphereSeries} from '../../domain/trends/Series';
import {useProfile} from '../../hooks/useProfile';
import {useToday} from '../../hooks/useToday';
import {useFormat} from '../../i18n';
import {selectMeasurements, selectPrescriptions} from '../../state';
import {Chart} from './Chart';
import {Table} from './Table';

const EYE_LOOKS = {
  rightEye: {color: 'primary', icon: 'circle'},
  leftEye: {color: 'warning', icon: 'circle-outline', dashed: true},
};

function PdTrend({points}) {
  const {t} = useTranslation();
  const format = useFormat();
  const line = {
    color: 'primary',
    points: points.map(({day, farPdMm, errorMm}) => ({day, value: farPdMm, error: errorMm})),
  };
  const columns = [
    {label: t('pd.far'), textOf: ({farPdMm}) => format.mm(farPdMm)},
    {label: t('trends.error'), textOf: ({errorMm}) => `±${format.mm(errorMm)}`},
  ];
  return (
    <Panel title={t('pd.title')}>
      <Chart lines={[line]} unit={1} formatTick={String} testID="trends.pdChart" />
      <Txt variant="small" color="secondary">
        {t('trends.overlap')}
      </Txt>
      <Table columns={columns} points={points} testID="trends.pd" />
    </Panel>
  );
}

function SphereTrend({kind, byExpiry, points}) {
  const {t} = useTranslation();
  const lines = EYES.map((eye) => ({
    ...EYE_LOOKS[eye],
    points: points.filter((point) => point[eye] !== null).map((point) => ({day: point.day, value: point[eye]})),
  }));
  const columns = EYES.map((eye) => ({
    label: t(`prescription.eye.${eye}`),
    mark: EYE_LOOKS[eye],
    textOf: (point) => formatPower(point[eye]) || '–',
  }));
  return (
    <Panel title={`${t(`prescription.kind.${kind}`)} · ${fieldName(t, kind, 'sph')}`}>
      <Chart lines={lines} unit={0.5} formatTick={formatPower} testID="trends.sphereChart" />
      {byExpiry ? (
        <Txt variant="small" color="secondary" testID="trends.byExpiry">
          {t('trends.byExpiry')}
        </Txt>
      ) : null}
      <Table columns={columns} points={points} testID="trends.sphere" />
    </Panel>
  );
}

/** How one person's PD and lens powers have changed. */
export function TrendsScreen({navigation, route}) {
  const {t} = useTranslation();
  const today = useToday();
  const profile = useProfile(route.params?.profileId);
  const measurements = useSelector(selectMeasurements);
  const prescriptions = useSelector(selectPrescriptions);
  const pds = useMemo(() => pdSeries(measurements, profile, today), [measurements, profile, today]);
  const spheres = useMemo(() => sphereSeries(prescriptions, profile, today), [prescriptions, profile, today]);
  return (
    <Screen title={t('trends.title')}>
      <WhoIsMeasured
        profileId={profile.id}
        onChange={(profileId) => navigation.setParams({profileId})}
        testID="trends.profile"
      />
      {pds.length > 0 ? <PdTrend points={pds} /> : null}
      {spheres.points.length > 0 ? <SphereTrend {...spheres} /> : null}
      {pds.length + spheres.points.length === 0 ? (
        <EmptyState icon="chart-line" title={t('history.empty')} text={t('trends.empty')} testID="trends.empty" />
      ) : null}
    </Screen>
  );
}
