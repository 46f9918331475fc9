import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EyeRow} from '../../components/prescription/EyeRow';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {copiedToLeft} from '../../domain/prescription/Form';
import {columnName, COLUMNS, EXTRA_FIELDS} from '../../domain/prescription/Format';
import {space} from '../../theme';
import {CellMessage} from './CellMessage';
import {TableInputs} from './Inputs';
import {useFill} from './useFill';
import {ValueCell} from './ValueCell';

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
    <View style={styles.help} testID="editor.help">
      {COLUMNS.map((column) => (
        <Txt key={column} variant="small" color="secondary">
          <Txt variant="small" bold>{`${columnName(t, kind, column)}: `}</Txt>
          {t(`editor.explain.${column}`)}
        </Txt>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({box: {gap: space.sm, marginTop: space.sm}, help: {gap: space.xs}});
