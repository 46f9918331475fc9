import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/ui/Badge';
import {ExpiryBadge} from '../../components/prescription/ExpiryBadge';
import {IconButton} from '../../components/ui/IconButton';
import {pdText} from '../../components/measurement/PdFigures';
import {StoredPhoto} from '../../components/record/StoredPhoto';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {isPrescription, timeOf} from '../../domain/history';
import {formatPower} from '../../domain/prescription/Format';
import {useFormat} from '../../i18n';
import {border, colors, radius, size, space} from '../../theme';
import {SwipeToDelete} from './SwipeToDelete';

function MeasurementValues({record, isPremium}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <Txt variant="title">{pdText(record.farPdMm, isPremium, format)}</Txt>
      <Txt variant="small">
        {t('share.line', {label: t('pd.near'), value: pdText(record.nearPdMm, isPremium, format)})}
      </Txt>
      {record.sample ? <Badge tone="warning" label={t('pd.sampleBadge')} /> : null}
    </>
  );
}

function PrescriptionValues({record, isPremium}) {
  const {t} = useTranslation();
  const spheres = [
    ['OD', record.rightEye],
    ['OS', record.leftEye],
  ].filter(([, eye]) => eye.sph !== null);
  return (
    <>
      <Txt variant="title">{t(`prescription.kind.${record.kind}`)}</Txt>
      {isPremium && spheres.length > 0 ? (
        <Txt variant="small">{`\u2066${spheres.map(([side, eye]) => `${side}\u00a0${formatPower(eye.sph)}`).join('  ')}\u2069`}</Txt>
      ) : null}
      <ExpiryBadge expiryDate={record.expiryDate} />
    </>
  );
}

export const HistoryRow = memo(({record, profileName, isPremium, onOpen, onDelete}) => {
  const {t} = useTranslation();
  const format = useFormat();
  // A browser ends a swipe with a click, which must not open the record.
  const swiping = useRef(false);
  const Values = isPrescription(record) ? PrescriptionValues : MeasurementValues;
  const date = format.date(timeOf(record));
  return (
    <SwipeToDelete
      onDelete={() => onDelete(record)}
      onSwiping={(now) => (swiping.current = now)}
      testID="history.swipe">
      <View style={styles.row}>
        <Touch onPress={() => swiping.current || onOpen(record)} style={styles.record} testID="history.row">
          <View aria-hidden>
            <StoredPhoto
              thumbnail
              name={record.photoUri ?? record.frontPhotoUri}
              style={styles.thumbnail}
              testID="history.thumbnail"
            />
          </View>
          <View style={styles.text}>
            <Values record={record} isPremium={isPremium} />
            <Txt variant="small" color="secondary">
              {`\u2068${profileName}\u2069 · \u2068${date}\u2069`}
            </Txt>
            {record.note ? (
              <Txt variant="small" color="secondary" numberOfLines={2}>
                {record.note}
              </Txt>
            ) : null}
          </View>
        </Touch>
        <IconButton
          icon="delete-outline"
          color="secondary"
          label={t('history.deleteRecord', {name: profileName, date})}
          onPress={() => onDelete(record)}
          testID="history.delete"
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderBottomWidth: border.thin,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  record: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md},
  thumbnail: {width: size.thumbnail, aspectRatio: 3 / 4, borderRadius: radius.tile},
  text: {flex: 1, gap: space.xxs},
});
