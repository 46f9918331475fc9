import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {DeleteRecordDialog} from '../../components/record/DeleteRecordDialog';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {EmptyState} from '../../components/ui/EmptyState';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {showSaveError} from '../../components/ui/Toasts';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {useShownRecord} from '../../hooks/useShownRecord';
import {selectPrescriptionById, setReplaced} from '../../state';
import {Details} from './Details';

export function PrescriptionScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {id} = route.params;
  const {record: prescription} = useShownRecord(selectPrescriptionById);
  const [doomed, setDoomed] = useState(null);

  if (!prescription) {
    return (
      <Screen title={t('prescription.title')}>
        <EmptyState icon="file-remove-outline" title={t('prescription.gone')} testID="prescription.gone" />
      </Screen>
    );
  }

  const footer = (
    <ButtonRow>
      <PillButton
        kind="secondary"
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('prescriptionEditor', {id})}
        testID="prescription.edit"
      />
      <PillButton
        icon="file-pdf-box"
        label={t('home.tile.report')}
        onPress={() => navigation.navigate('report', {profileId: prescription.profileId, prescriptionId: id})}
        testID="prescription.report"
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('prescription.title')} footer={footer}>
      <Details prescription={prescription} />
      <ToggleRow
        label={t('prescription.markReplaced')}
        detail={t('prescription.replacedHint')}
        value={prescription.replaced}
        onChange={(replaced) => dispatch(setReplaced(id, replaced)).catch(showSaveError)}
        testID="prescription.replaced"
      />
      <PillButton
        kind="danger"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={() => setDoomed(prescription)}
        testID="prescription.delete"
      />
      <DeleteRecordDialog record={doomed} onClose={() => setDoomed(null)} />
    </Screen>
  );
}
