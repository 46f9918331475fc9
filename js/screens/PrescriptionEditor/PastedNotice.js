import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/ui/Notice';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {eyesIn} from '../../domain/prescription/Form';
import {useFormat} from '../../i18n';

/** Asks the user to check what was pasted, and offers to keep the PD that came with it. */
export function PastedNotice({pasted, keepsPd, onKeepPd}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {farPdMm, rightPdMm, leftPdMm} = pasted;
  const isOneEye = eyesIn(pasted).length === 1;
  const halves = Object.entries({rightEye: rightPdMm, leftEye: leftPdMm}).filter(([, mm]) => mm);
  return (
    <Notice
      tone={isOneEye ? 'warning' : 'info'}
      text={[isOneEye && t('editor.paste.oneEye'), t('editor.paste.check')].filter(Boolean).join(' ')}
      testID="editor.pasted">
      {farPdMm ? (
        <ToggleRow
          label={t('editor.paste.keepPd', {pd: format.mm(farPdMm)})}
          detail={halves.map(([eye, mm]) => `${t(`prescription.eye.${eye}`)} ${format.mm(mm)}`).join('\n')}
          value={keepsPd}
          onChange={onKeepPd}
          testID="editor.keepPd"
        />
      ) : null}
    </Notice>
  );
}
