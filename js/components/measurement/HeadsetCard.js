import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HEADSETS, headsetSetting} from '../../domain/headset/Headsets';
import {expectedErrorMm} from '../../domain/optics/ExpectedError';
import {useFormat} from '../../i18n';
import {Choice} from '../ui/Choice';
import {Notice} from '../ui/Notice';
import {Panel} from '../ui/Panel';
import {Txt} from '../ui/Txt';

const OPTIONS = Object.entries(HEADSETS).map(([value, {name}]) => ({value, label: name}));

function Setting({headset, measurement, profile, testID}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {best, from, to, fits} = headsetSetting(headset, measurement.farPdMm, expectedErrorMm(measurement, profile));
  const range = headset.steps
    ? t('headset.trySteps', {from, to})
    : t('headset.tryScale', {from: format.mm(from, 0), to: format.mm(to, 0)});
  return (
    <>
      <Txt aria-live="polite" variant="heading" center testID={`${testID}.setting`}>
        {headset.steps ? t('headset.step', {number: best}) : t('headset.scale', {value: format.mm(best, 0)})}
      </Txt>
      {from === to ? null : (
        <Txt variant="small" color="secondary" center testID={`${testID}.range`}>
          {range}
        </Txt>
      )}
      {fits ? null : <Notice tone="warning" text={t('headset.outside')} testID={`${testID}.outside`} />}
    </>
  );
}

/** The lens setting of the headset that the user picks. It gives away no more than the free tier's rounded PD. */
export function HeadsetCard({measurement, profile, testID}) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(null);
  const id = `${testID}.headset`;
  return (
    <Panel quiet>
      <Choice label={t('headset.title')} options={OPTIONS} value={chosen} onChange={setChosen} testID={id} />
      {chosen ? <Setting headset={HEADSETS[chosen]} measurement={measurement} profile={profile} testID={id} /> : null}
    </Panel>
  );
}
