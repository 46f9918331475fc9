import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ButtonRow} from '../../components/ui/ButtonRow';
import {DeleteRecordDialog} from '../../components/record/DeleteRecordDialog';
import {EmptyState} from '../../components/ui/EmptyState';
import {ExpiryBadge} from '../../components/prescription/ExpiryBadge';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Screen} from '../../components/ui/Screen';
import {Txt} from '../../components/ui/Txt';
import {formatValue, hasEyeValues} from '../../domain/prescription/Format';
import {useFormat} from '../../i18n';
import {selectPrescriptionById, selectProfileById} from '../../state';
import {space} from '../../theme';
import {cellLabel, EyeGrid} from '../../components/prescription/EyeGrid';
import {PrescriptionPhoto} from '../../components/prescription/PrescriptionPhoto';

const BLANK = '—';

function Fact({label, value, testID}) {
  return value ? (
    <View style={styles.fact}>
      <Txt color="secondary">{label}</Txt>
      <Txt bold testID={testID}>
        {value}
      </Txt>
    </View>
  ) : null;
}

function Details({prescription}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {kind, issueDate, expiryDate, frontPhotoUri, backPhotoUri, note} = prescription;
  const name = useSelector((state) => selectProfileById(state, prescription.profileId)?.name);
  const photos = Object.entries({front: frontPhotoUri, back: backPhotoUri}).filter(([, photoName]) => photoName);

  const renderValue = (eye, column) => {
    const text = formatValue(column, prescription[eye][column]) || BLANK;
    return (
      <Txt
        bold={text !== BLANK}
        center
        accessibilityLabel={`${cellLabel(t, eye, column)}: ${text}`}
        testID={`prescription.${eye}.${column}`}>
        {text}
      </Txt>
    );
  };

  return (
    <>
      <Panel title={name}>
        <ExpiryBadge expiryDate={expiryDate} style={styles.badge} testID="prescription.badge" />
        <Fact label={t('prescription.type')} value={t(`prescription.kind.${kind}`)} />
        <Fact label={t('prescription.issueDate')} value={issueDate && format.date(issueDate)} />
        <Fact label={t('prescription.expiryDate')} value={format.date(expiryDate)} testID="prescription.expiryDate" />
      </Panel>
      {hasEyeValues(prescription) ? (
        <Panel quiet>
          <EyeGrid renderCell={renderValue} />
        </Panel>
      ) : null}
      {note ? (
        <View style={styles.part}>
          <Txt bold>{t('common.note')}</Txt>
          <Txt selectable testID="prescription.note">
            {note}
          </Txt>
        </View>
      ) : null}
      <View style={styles.photos}>
        {photos.map(([side, photoName]) => (
          <View key={side} style={[styles.part, styles.photo]}>
            <Txt bold>{t(`prescription.photo.${side}`)}</Txt>
            <PrescriptionPhoto
              photo={{name: photoName}}
              label={t(`prescription.photo.${side}`)}
              testID={`prescription.${side}`}
            />
          </View>
        ))}
      </View>
    </>
  );
}

export function PrescriptionScreen({navigation, route}) {
  const {t} = useTranslation();
  const {id} = route.params;
  const saved = useSelector((state) => selectPrescriptionById(state, id));
  const [doomed, setDoomed] = useState(null);
  // The record stays on show while the screen slides away after its deletion.
  const [deleted, setDeleted] = useState(null);
  const prescription = saved ?? doomed ?? deleted;
  const leave = () => {
    setDeleted(doomed);
    navigation.goBack();
  };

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
      <PillButton
        kind="danger"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={() => setDoomed(saved)}
        testID="prescription.delete"
      />
      <DeleteRecordDialog record={doomed} onClose={() => setDoomed(null)} onDeleted={leave} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: {alignSelf: 'center'},
  fact: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md},
  part: {gap: space.xs},
  photos: {flexDirection: 'row', gap: space.md},
  photo: {flex: 1},
});
