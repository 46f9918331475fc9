import {CommonActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {DeleteRecordDialog} from '../../components/record/DeleteRecordDialog';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {EmptyState} from '../../components/ui/EmptyState';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {showSaveError} from '../../components/ui/Toasts';
import {ToggleRow} from '../../components/ui/ToggleRow';
import {selectPrescriptionById, setReplaced} from '../../state';
import {Details} from './Details';

const withoutRoute = (key) => (state) => {
  const routes = state.routes.filter((route) => route.key !== key);
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};

/** The record to show. Once it is deleted, here or on a screen above, this one leaves the stack and shows it meanwhile. */
function useShownPrescription(navigation, {key, params: {id}}) {
  const saved = useSelector((state) => selectPrescriptionById(state, id));
  const [last, setLast] = useState(saved);
  if (saved && saved !== last) {
    setLast(saved);
  }
  const isDeleted = !saved && last?.id === id;
  useEffect(() => {
    if (isDeleted) {
      navigation.dispatch(withoutRoute(key));
    }
  }, [isDeleted, navigation, key]);
  return isDeleted ? last : saved;
}

export function PrescriptionScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {id} = route.params;
  const prescription = useShownPrescription(navigation, route);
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
