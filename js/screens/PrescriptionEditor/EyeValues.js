import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cellLabel, EyeRow} from '../../components/prescription/EyeRow';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {copiedToLeft} from '../../domain/prescription/Form';
import {columnName, COLUMNS, fieldName} from '../../domain/prescription/Format';
import {FULL_NAME_LIMIT} from '../../domain/text/Text';
import {space} from '../../theme';
import {CellMessage} from './CellMessage';
import {NumberFields, TextField} from './Fields';
import {useFill} from './useFill';
import {ValueCell} from './ValueCell';

/** One eye's powers and, for contacts, the rest of what is on the box. The right eye's can be copied to the left. */
export function EyeValues({eye, typing}) {
  const {t} = useTranslation();
  const kind = useWatch({name: 'kind'});
  const {getValues} = useFormContext();
  const {fill} = useFill();
  return (
    <EyeRow kind={kind} eye={eye} renderCell={(column) => <ValueCell eye={eye} column={column} typing={typing} />}>
      {COLUMNS.map((column) => (
        <CellMessage key={column} name={`${eye}.${column}`} />
      ))}
      {kind === 'contacts' ? (
        <View style={styles.box}>
          <NumberFields eye={eye} columns={['baseCurve', 'diameter']} />
          <TextField
            name={`${eye}.brand`}
            label={fieldName(t, kind, 'brand')}
            aria-label={cellLabel(t, kind, eye, 'brand')}
            limit={FULL_NAME_LIMIT}
          />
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
