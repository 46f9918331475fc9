import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/ui/Icon';
import {Panel} from '../../components/ui/Panel';
import {Row} from '../../components/ui/Row';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {EYES, fieldsOf, PAPER_FIELDS} from '../../domain/prescription/FieldTable';
import {EXTRA_FIELDS} from '../../domain/prescription/Format';
import {BALANCE_TEXT} from '../../domain/prescription/FormText';
import {parseValue} from '../../domain/prescription/Parse';
import {TableInputs} from './Inputs';
import {useFill} from './useFill';

const pathsOf = (eye) => EXTRA_FIELDS.glasses.map((field) => `${eye}.${field}`);
const WATCHED = ['kind', ...Object.keys(PAPER_FIELDS), ...EYES.flatMap(pathsOf)];

/** A balance lens has no sphere. The switch names the one that it replaces, and gives it back. */
function BalanceSwitch({eye}) {
  const {t} = useTranslation();
  const {fill} = useFill();
  const sph = useWatch({name: `${eye}.sph`});
  const [replaced, setReplaced] = useState('');
  const isOn = Boolean(parseValue('sph', sph).balance);
  const toggle = () => {
    setReplaced(isOn ? '' : sph);
    fill(`${eye}.sph`, isOn ? replaced : BALANCE_TEXT);
  };
  return (
    <ToggleRow
      label={t('prescription.balance')}
      detail={isOn && replaced && t('editor.balanceReplaces', {value: `\u200e${replaced}\u200e`})}
      value={isOn}
      onChange={toggle}
      testID={`editor.${eye}.balance`}
    />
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
  if (kind === 'glasses' && !isOpen) {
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
  return (
    <>
      <View {...sectionOf(...Object.keys(PAPER_FIELDS))}>
        <TableInputs fields={fieldsOf(PAPER_FIELDS, kind)} />
      </View>
      {(kind === 'glasses' ? EYES : []).map((eye) => (
        <View key={eye} {...sectionOf(...pathsOf(eye))}>
          <Panel quiet title={t(`prescription.eye.${eye}`)}>
            <TableInputs eye={eye} fields={EXTRA_FIELDS.glasses} />
            <BalanceSwitch eye={eye} />
          </Panel>
        </View>
      ))}
    </>
  );
}
