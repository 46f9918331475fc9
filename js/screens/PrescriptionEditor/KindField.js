import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {KINDS} from '../../domain/prescription/FieldTable';
import {unconfirmedDrops} from '../../domain/prescription/Form';
import {fieldName} from '../../domain/prescription/Format';
import {ChoiceField} from './Inputs';
import {useFill} from './useFill';

/** Glasses or contacts. It asks before the values that only the other kind has are left out. */
export function KindField() {
  const {t} = useTranslation();
  const form = useWatch();
  const {confirm} = useFill();
  const dropped = unconfirmedDrops(form);
  const fields = dropped.map((field) => fieldName(t, form.kind, field)).join(', ');
  const kinds = KINDS.map((value) => ({value, label: t(`prescription.kind.${value}`)}));
  return (
    <>
      <ChoiceField name="kind" label={t('prescription.type')} options={kinds} />
      {dropped.length > 0 ? (
        <Notice tone="warning" text={t('editor.error.dropsValues', {fields})} testID="editor.kind.error">
          <PillButton
            kind="secondary"
            label={t('editor.confirm')}
            onPress={() => confirm('kind', dropped)}
            testID="editor.kind.confirm"
          />
        </Notice>
      ) : null}
    </>
  );
}
