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

/** Whether some fields are in view, and the way to show them. Once one has a value they stay, so nothing is saved unseen. */
function useShown(paths) {
  const values = useWatch({name: paths});
  const [isShown, setShown] = useState(false);
  if (values.some(Boolean) && !isShown) {
    setShown(true);
  }
  return [isShown, () => setShown(true)];
}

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

/** What few prescriptions need: the paper's details, and each eye's prisms. Either is folded away while it is empty. */
export function MoreDetails({sectionOf}) {
  const {t} = useTranslation();
  const kind = useWatch({name: 'kind'});
  const isGlasses = kind === 'glasses';
  const [hasPaper, showPaper] = useShown(Object.keys(PAPER_FIELDS));
  const [hasEyes, showEyes] = useShown(EYES.flatMap(pathsOf));
  const showAll = () => {
    showPaper();
    showEyes();
  };
  return (
    <>
      {hasPaper || !isGlasses ? (
        <View {...sectionOf(...Object.keys(PAPER_FIELDS))}>
          <TableInputs fields={fieldsOf(PAPER_FIELDS, kind)} />
        </View>
      ) : null}
      {(isGlasses && hasEyes ? EYES : []).map((eye) => (
        <View key={eye} {...sectionOf(...pathsOf(eye))}>
          <Panel quiet title={t(`prescription.eye.${eye}`)}>
            <TableInputs eye={eye} fields={EXTRA_FIELDS.glasses} />
            <BalanceSwitch eye={eye} />
          </Panel>
        </View>
      ))}
      {isGlasses && !(hasPaper && hasEyes) ? (
        <Row
          label={t('editor.more')}
          trailing={<Icon name="chevron-down" color="secondary" />}
          aria-expanded={false}
          onPress={showAll}
          testID="editor.more"
        />
      ) : null}
    </>
  );
}
