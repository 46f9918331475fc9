import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/ui/Field';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {parseKnownPd} from '../../domain/optics/KnownPd';

/** Asks for an optician's PD, starting from `knownPdMm` when the person has one saved. */
export function KnownPdPanel({kind, knownPdMm, onStart}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(String(knownPdMm ?? ''));
  const [error, setError] = useState(null);

  const start = () => {
    const parsed = parseKnownPd(typed);
    setError(parsed.error);
    if (!parsed.error) {
      onStart({knownPdMm: parsed.farPdMm});
    }
  };
  return (
    <Panel title={t('calibration.knownTitle')} quiet={kind !== 'primary'}>
      <Field
        label={t('calibration.knownLabel')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={start}
        error={error && t(`calibration.knownError.${error}`)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        testID="calibration.knownPd"
      />
      <Txt variant="small" color="secondary">
        {t('calibration.knownHint')}
      </Txt>
      <PillButton kind={kind} label={t('calibration.scan')} onPress={start} testID="calibration.scanKnown" />
    </Panel>
  );
}
