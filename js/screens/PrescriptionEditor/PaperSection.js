import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldError} from '../../components/ui/FieldParts';
import {PillButton} from '../../components/ui/PillButton';
import {Row} from '../../components/ui/Row';
import {Sheet} from '../../components/ui/Sheet';
import {pastedFields} from '../../domain/prescription/Pasted';
import {FILE_LIMITS} from '../../domain/prescription/PhotoRules';
import {PasteSheet} from './PasteSheet';
import {PhotoField} from './PhotoField';
import {useFill} from './useFill';
import {usePdf} from './usePdf';
import {usePhotoSide} from './usePhotoSide';

const ICONS = {camera: 'camera-outline', library: 'image-outline'};

/** The paper's photos, and the one button that adds to the form from a paper: by photo, by PDF or by its text. */
export function PaperSection({photos, onPasted}) {
  const {t} = useTranslation();
  const {getValues} = useFormContext();
  const {fill} = useFill();
  const [sheet, setSheet] = useState(null);
  const front = usePhotoSide('front', photos);
  const back = usePhotoSide('back', photos);
  const pdf = usePdf(photos);

  const close = () => setSheet(null);
  const closeFor = (action) => () => {
    close();
    action();
  };
  const apply = (pasted) => {
    if (pasted.expiryDate) {
      fill('termYears', null);
    }
    pastedFields(pasted).forEach(([name, value]) => fill(name, value));
    close();
    onPasted();
  };
  const photoRows = (side, detail) =>
    Object.entries(ICONS).map(([source, icon]) => (
      <Row
        key={source}
        icon={icon}
        label={t(`editor.source.${source}`)}
        detail={detail}
        onPress={closeFor(() => side.pick(source))}
        testID={`editor.${side.name}.${source}`}
      />
    ));

  return (
    <>
      <PhotoField side={front} photos={photos} />
      <PhotoField side={back} photos={photos} />
      <FieldError text={pdf.refused && t(`editor.error.${pdf.refused}`, FILE_LIMITS)} testID="editor.pdf" />
      <PillButton
        kind={front.photo ? 'link' : 'secondary'}
        icon="plus"
        label={t('editor.addPaper')}
        busy={front.busy || back.busy || pdf.busy}
        onPress={() => setSheet('sources')}
        testID="editor.paper"
      />
      <Sheet visible={sheet === 'sources'} title={t('editor.addPaper')} onClose={close} testID="paper">
        {photoRows(front, t('prescription.photo.front'))}
        {front.photo ? photoRows(back, t('editor.backPhoto')) : null}
        <Row icon="file-pdf-box" label={t('editor.pdf')} onPress={closeFor(pdf.choose)} testID="editor.pdf" />
        <Row
          icon="content-paste"
          label={t('editor.paste.title')}
          onPress={() => setSheet('paste')}
          testID="editor.paste"
        />
      </Sheet>
      <PasteSheet visible={sheet === 'paste'} kind={getValues('kind')} onApply={apply} onClose={close} />
    </>
  );
}
