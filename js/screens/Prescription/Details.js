import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ExpiryBadge} from '../../components/prescription/ExpiryBadge';
import {cellLabel, EyeRow} from '../../components/prescription/EyeRow';
import {PrescriptionPhoto} from '../../components/prescription/PrescriptionPhoto';
import {Panel} from '../../components/ui/Panel';
import {Txt} from '../../components/ui/Txt';
import {UserText} from '../../components/ui/UserText';
import {
  EXTRA_FIELDS,
  EYES,
  fieldName,
  formatEyeValue,
  hasEyeValues,
  paperFacts,
  titleOf,
} from '../../domain/prescription/Format';
import {useProfile} from '../../hooks/useProfile';
import {useFormat} from '../../i18n';
import {space} from '../../theme';

const BLANK = '—';

function Fact({label, value, ...props}) {
  return value ? (
    <View style={styles.fact}>
      <Txt color="secondary">{label}</Txt>
      <UserText bold {...props}>
        {value}
      </UserText>
    </View>
  ) : null;
}

function Eye({prescription, eye}) {
  const {t} = useTranslation();
  const {kind} = prescription;
  const textOf = (field) => formatEyeValue(t, prescription[eye], field);
  const propsOf = (field) => ({
    accessibilityLabel: `${cellLabel(t, kind, eye, field)}: ${textOf(field) || BLANK}`,
    testID: `prescription.${eye}.${field}`,
  });
  const renderCell = (field) => (
    <Txt bold={textOf(field) !== ''} center {...propsOf(field)}>
      {textOf(field) || BLANK}
    </Txt>
  );
  return (
    <EyeRow kind={kind} eye={eye} renderCell={renderCell}>
      {EXTRA_FIELDS[kind].map((field) => (
        <Fact key={field} label={fieldName(t, kind, field)} value={textOf(field)} {...propsOf(field)} />
      ))}
    </EyeRow>
  );
}

/** Everything that a prescription holds. */
export function Details({prescription}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {issueDate, expiryDate, replaced, frontPhotoUri, backPhotoUri, note} = prescription;
  const {name} = useProfile(prescription.profileId);
  const photos = Object.entries({front: frontPhotoUri, back: backPhotoUri}).filter(([, photoName]) => photoName);
  return (
    <>
      <Panel title={name}>
        <Txt variant="heading" center testID="prescription.type">
          {titleOf(t, prescription)}
        </Txt>
        <ExpiryBadge expiryDate={expiryDate} replaced={replaced} style={styles.badge} testID="prescription.badge" />
        {(hasEyeValues(prescription) ? EYES : []).map((eye) => (
          <Eye key={eye} prescription={prescription} eye={eye} />
        ))}
      </Panel>
      <View style={styles.facts}>
        {paperFacts(prescription, {t, format}).map(({field, label, text}) => (
          <Fact key={field} label={label} value={text} testID={`prescription.${field}`} />
        ))}
        <Fact label={t('prescription.issueDate')} value={issueDate && format.date(issueDate)} />
        <Fact label={t('prescription.expiryDate')} value={format.date(expiryDate)} testID="prescription.expiryDate" />
      </View>
      {note ? (
        <View style={styles.part}>
          <Txt bold>{t('common.note')}</Txt>
          <UserText selectable testID="prescription.note">
            {note}
          </UserText>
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

const styles = StyleSheet.create({
  badge: {alignSelf: 'center'},
  fact: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md},
  facts: {gap: space.sm},
  part: {gap: space.xs},
  photos: {flexDirection: 'row', gap: space.md},
  photo: {flex: 1},
});
