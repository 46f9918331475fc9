import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/ui/Icon';
import {Panel} from '../../components/ui/Panel';
import {Row} from '../../components/ui/Row';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {EXTRA_FIELDS, EYES} from '../../domain/prescription/Format';
import {BALANCE_TEXT} from '../../domain/prescription/FormText';
import {PURPOSES} from '../../domain/prescription/FieldTable';
import {parseValue} from '../../domain/prescription/Parse';
import {FULL_NAME_LIMIT} from '../../domain/text/Text';
import {ChoiceField, NumberFields, TextField} from './Fields';
import {useFill} from './useFill';

const pathsOf = (eye) => EXTRA_FIELDS.glasses.map((field) => `${eye}.${field}`);
const WATCHED = ['kind', 'prescriber', 'purpose', 'vertexMm', ...EYES.flatMap(pathsOf)];

function EyeExtras({eye}) {
  const {t} = useTranslation();
  const {fill} = useFill();
  const sph = useWatch({name: `${eye}.sph`});
  return (
    <Panel quiet title={t(`prescription.eye.${eye}`)}>
      <NumberFields eye={eye} columns={['horizontalPrism', 'verticalPrism']} />
      <NumberFields eye={eye} columns={['intermediateAdd']} />
      <ToggleRow
        label={t('prescription.balance')}
        value={Boolean(parseValue('sph', sph).balance)}
        onChange={(isOn) => fill(`${eye}.sph`, isOn ? BALANCE_TEXT : '')}
        testID={`editor.${eye}.balance`}
      />
    </Panel>
  );
}

/** What few prescriptions need. It is folded away only while all of it is empty, so nothing is saved unseen. */
export function MoreDetails({sectionOf}) {
  const {t} = useTranslation();
  const [kind, ...values] = useWatch({name: WATCHED});
  const [isOpen, setOpen] = useState(false);
  if (values.some(Boolean) && !isOpen) {
    setOpen(true);
  }
  const prescriberField = <TextField name="prescriber" label={t('prescription.prescriber')} limit={FULL_NAME_LIMIT} />;
  if (kind === 'contacts') {
    return prescriberField;
  }
  if (!isOpen) {
    return (
      <Row
        label={t('editor.more')}
        trailing={<Icon name="chevron-down" />}
        aria-expanded={false}
        onPress={() => setOpen(true)}
        testID="editor.more"
      />
    );
  }
  const purposes = PURPOSES.map((value) => ({value, label: t(`prescription.purposes.${value}`)}));
  return (
    <>
      <ChoiceField name="purpose" label={t('prescription.purpose')} options={purposes} optional />
      {EYES.map((eye) => (
        <View key={eye} {...sectionOf(...pathsOf(eye))}>
          <EyeExtras eye={eye} />
        </View>
      ))}
      <View {...sectionOf('vertexMm')}>
        <NumberFields columns={['vertexMm']} />
      </View>
      {prescriberField}
    </>
  );
}
