import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {useFormat} from '../../i18n';
import {useFill} from './useFill';

const LABELS = {farPdMm: 'pd.far', rightPdMm: 'pd.right', leftPdMm: 'pd.left', nearPdMm: 'pd.near'};

/** Each value of a PD under its name, a line each. */
export const describePd = (pd, {t, format}) =>
  Object.entries(LABELS)
    .filter(([field]) => pd[field])
    .map(([field, label]) => t('share.line', {label: t(label), value: format.mm(pd[field])}))
    .join('\n');

/** Offers to save the PD that came with pasted text as an optician's. It takes the issue date above it. */
export function PastedPd() {
  const {t} = useTranslation();
  const format = useFormat();
  const {fill} = useFill();
  const [pd, keepsPd] = useWatch({name: ['pd', 'keepsPd']});
  return pd ? (
    <ToggleRow
      label={t('editor.paste.keepPd', {pd: format.mm(pd.farPdMm)})}
      detail={describePd({...pd, farPdMm: null}, {t, format})}
      value={keepsPd}
      onChange={(isOn) => fill('keepsPd', isOn)}
      testID="editor.keepPd"
    />
  ) : null;
}
