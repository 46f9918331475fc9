import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Field} from '../../components/ui/Field';
import {FieldError} from '../../components/ui/FieldParts';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {EYES, KINDS} from '../../domain/prescription/FieldTable';
import {PASTE_LIMIT, readPrescription} from '../../domain/prescription/ReadPrescription';
import {size} from '../../theme';
import {PasteReview} from './PasteReview';

/** What the user can say of a text that is refused: which eye a lens box is for, or which of two kinds to read. */
function questionOf(t, text, known, error) {
  if (error === 'twoKinds') {
    const answers = KINDS.map((only) => ({id: only, label: t(`prescription.kind.${only}`), known: {only}}));
    return {message: t('editor.paste.error.twoKinds'), answers};
  }
  if (error === 'noEye' && !readPrescription(text, {...known, eye: 'both'}).error) {
    const answers = EYES.map((eye) => ({id: eye, label: t(`prescription.eye.${eye}`), known: {...known, eye}}));
    return {message: t('editor.paste.whichEye'), answers};
  }
  return {message: error === 'tooLong' ? t('common.tooLong', {limit: PASTE_LIMIT}) : t(`editor.paste.error.${error}`)};
}

/** Takes pasted text, shows what it says, and then hands that to `onApply`. Until then the text outlasts a close. */
export function PasteSheet({visible, kind, onApply, onClose}) {
  const {t} = useTranslation();
  const [{text, pasted, question}, setState] = useState({text: ''});

  const read = (answer) => {
    Keyboard.dismiss();
    const known = {kind, ...answer};
    const result = readPrescription(text, known);
    setState(result.error ? {text, question: questionOf(t, text, known, result.error)} : {text, pasted: result});
  };
  const edit = () => setState({text});
  const close = () => {
    edit();
    onClose();
  };
  const apply = () => {
    setState({text: ''});
    onApply(pasted);
  };

  const buttons = pasted
    ? [
        {id: 'edit', kind: 'secondary', label: t('common.back'), onPress: edit},
        {id: 'apply', label: t('editor.paste.read'), onPress: apply},
      ]
    : (question?.answers?.map(({id, label, known}) => ({id, label, kind: 'secondary', onPress: () => read(known)})) ?? [
        {id: 'read', label: t('onboarding.next'), onPress: () => read()},
      ]);
  const footer = (
    <>
      <FieldError text={question?.message} testID="paste" />
      <ButtonRow>
        {buttons.map(({id, ...button}) => (
          <PillButton key={id} {...button} testID={`paste.${id}`} />
        ))}
      </ButtonRow>
    </>
  );
  return (
    <Sheet visible={visible} title={t('editor.paste.title')} onClose={close} footer={footer} testID="paste">
      {pasted ? (
        <PasteReview text={text} pasted={pasted} />
      ) : (
        <Field
          label={t('editor.paste.label')}
          value={text}
          onChangeText={(typed) => setState({text: typed})}
          limit={PASTE_LIMIT}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.text}
          testID="paste.text"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({text: {height: size.diagram}});
