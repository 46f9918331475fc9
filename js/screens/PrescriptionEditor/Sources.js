import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {FieldError} from '../../components/ui/FieldParts';
import {PillButton} from '../../components/ui/PillButton';
import {pastedFields} from '../../domain/prescription/Form';
import {FILE_LIMITS} from '../../domain/prescription/PhotoRules';
import {PasteSheet} from './PasteSheet';
import {useFill} from './useFill';
import {usePdf} from './usePdf';

/** The two ways to bring in an emailed prescription: its text for the values, and its PDF for the photos. */
export function Sources({photos, onPasted}) {
  const {t} = useTranslation();
  const {getValues} = useFormContext();
  const {fill} = useFill();
  const [isPasting, setPasting] = useState(false);
  const {busy, refused, choose} = usePdf(photos);
  const takePasted = (pasted) => {
    pastedFields(pasted).forEach(([name, value]) => fill(name, value));
    setPasting(false);
    onPasted(pasted);
  };
  return (
    <>
      <ButtonRow>
        <PillButton
          kind="secondary"
          label={t('editor.paste.title')}
          onPress={() => setPasting(true)}
          testID="editor.paste"
        />
        <PillButton kind="secondary" label={t('editor.pdf')} busy={busy} onPress={choose} testID="editor.pdf" />
      </ButtonRow>
      <FieldError text={refused && t(`editor.error.${refused}`, FILE_LIMITS)} testID="editor.pdf" />
      <PasteSheet visible={isPasting} kind={getValues('kind')} onRead={takePasted} onClose={() => setPasting(false)} />
    </>
  );
}
