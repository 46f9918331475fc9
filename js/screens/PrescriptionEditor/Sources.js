import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {FieldError} from '../../components/ui/FieldParts';
import {PillButton} from '../../components/ui/PillButton';
import {pastedFields} from '../../domain/prescription/Form';
import {PHOTO_LIMIT_MB} from '../../domain/prescription/PhotoRules';
import {pickPdfPages} from '../../platform/PhotoPicker';
import {PasteSheet} from './PasteSheet';
import {useFill} from './useFill';
import {usePhotoJob} from './usePhotoJob';

/** The two ways to bring in an emailed prescription: its text for the values, and its PDF for the photos. */
export function Sources({photos, onPasted}) {
  const {t} = useTranslation();
  const {getValues} = useFormContext();
  const {fill} = useFill();
  const [isPasting, setPasting] = useState(false);
  const {busy, refused, run} = usePhotoJob(photos, ({uri, backUri}) =>
    Object.entries({front: uri, back: backUri}).forEach(([side, page]) => page && fill(side, {uri: page})),
  );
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
        <PillButton
          kind="secondary"
          label={t('editor.pdf')}
          busy={busy !== null}
          onPress={() => run('pdf', pickPdfPages)}
          testID="editor.pdf"
        />
      </ButtonRow>
      <FieldError text={refused && t(`editor.error.${refused}`, {limit: PHOTO_LIMIT_MB})} testID="editor.pdf" />
      <PasteSheet visible={isPasting} kind={getValues('kind')} onRead={takePasted} onClose={() => setPasting(false)} />
    </>
  );
}
