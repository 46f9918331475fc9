import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {Field} from '../../components/ui/Field';
import {FieldError} from '../../components/ui/FieldParts';
import {PillButton} from '../../components/ui/PillButton';
import {Sheet} from '../../components/ui/Sheet';
import {EYES} from '../../domain/prescription/Format';
import {PASTE_LIMIT, readPrescription} from '../../domain/prescription/ReadPrescription';
import {size} from '../../theme';

/** Takes pasted text and hands what it says to `onRead`. Text that was not read is still there when it reopens. */
export function PasteSheet({visible, kind, onRead, onClose}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState(null);

  const change = (typed) => {
    setText(typed);
    setRefusal(null);
  };
  const read = (eye) => {
    const result = readPrescription(text, {kind, eye});
    if (result.error) {
      // A lens box names no eye, and the user can.
      const lacksOnlyEye = result.error === 'noEye' && !readPrescription(text, {kind, eye: 'both'}).error;
      setRefusal({error: result.error, lacksOnlyEye});
      return;
    }
    change('');
    onRead(result);
  };

  const messageOf = ({error, lacksOnlyEye}) =>
    error === 'tooLong'
      ? t('common.tooLong', {limit: PASTE_LIMIT})
      : t(lacksOnlyEye ? 'editor.paste.whichEye' : `editor.paste.error.${error}`);
  const footer = (
    <>
      <FieldError text={refusal && messageOf(refusal)} testID="paste" />
      {refusal?.lacksOnlyEye ? (
        <ButtonRow>
          {EYES.map((eye) => (
            <PillButton
              key={eye}
              kind="secondary"
              label={t(`prescription.eye.${eye}`)}
              onPress={() => read(eye)}
              testID={`paste.${eye}`}
            />
          ))}
        </ButtonRow>
      ) : (
        <PillButton label={t('editor.paste.read')} onPress={() => read()} testID="paste.read" />
      )}
    </>
  );
  return (
    <Sheet visible={visible} title={t('editor.paste.title')} onClose={onClose} footer={footer} testID="paste">
      <Field
        label={t('editor.paste.label')}
        value={text}
        onChangeText={change}
        limit={PASTE_LIMIT}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.text}
        testID="paste.text"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({text: {height: size.diagram}});
