import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EyeRow} from '../../components/prescription/EyeRow';
import {Fold} from '../../components/ui/Fold';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {copiedToLeft} from '../../domain/prescription/Form';
import {columnName, COLUMNS, EXTRA_FIELDS} from '../../domain/prescription/Format';
import {space} from '../../theme';
import {CellMessage} from './CellMessage';
import {TableInputs} from './Inputs';
import {useFill} from './useFill';
import {ValueCell} from './ValueCell';

const INPUT_ICONS = {tiles: 'dialpad', keyboard: 'keyboard-outline'};

/** The title of the values, and the way to the other `input` for them: 'tiles' or 'keyboard'. */
export function ValuesHeading({input, onInput}) {
  const {t} = useTranslation();
  const other = input === 'tiles' ? 'keyboard' : 'tiles';
  return (
    <View style={styles.heading}>
      <Txt bold>{t('editor.values')}</Txt>
      <PillButton
        kind="link"
        icon={INPUT_ICONS[other]}
        label={t(`editor.${other}`)}
        onPress={() => onInput(other)}
        testID={`editor.input.${other}`}
      />
    </View>
  );
}

/** One eye's powers and, for contacts, the rest of what is on the box. The right eye's can be copied to the left. */
export function EyeValues({eye, onPick}) {
  const {t} = useTranslation();
  const kind = useWatch({name: 'kind'});
  const {getValues} = useFormContext();
  const {fill} = useFill();
  return (
    <EyeRow kind={kind} eye={eye} renderCell={(column) => <ValueCell eye={eye} column={column} onPick={onPick} />}>
      {COLUMNS.map((column) => (
        <CellMessage key={column} name={`${eye}.${column}`} />
      ))}
      {kind === 'contacts' ? (
        <View style={styles.box}>
          <TableInputs eye={eye} fields={EXTRA_FIELDS.contacts} />
        </View>
      ) : null}
      {eye === 'rightEye' ? (
        <PillButton
          kind="link"
          icon="arrow-down"
          label={t('editor.copyToLeft')}
          onPress={() => fill('leftEye', copiedToLeft(getValues()))}
          testID="editor.copyToLeft"
        />
      ) : null}
    </EyeRow>
  );
}

export function ColumnHelp() {
  const {t} = useTranslation();
  const kind = useWatch({name: 'kind'});
  return (
    <Fold
      icon="help-circle-outline"
      label={COLUMNS.map((column) => columnName(t, kind, column)).join(' · ')}
      testID="editor.help">
      {COLUMNS.map((column) => (
        <Txt key={column} variant="small" color="secondary">
          <Txt variant="small" bold>{`${columnName(t, kind, column)}: `}</Txt>
          {t(`editor.explain.${column}`)}
        </Txt>
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -space.md,
  },
  box: {gap: space.sm, marginTop: space.sm},
});
