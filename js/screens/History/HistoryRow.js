import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ExpiryBadge} from '../../components/prescription/ExpiryBadge';
import {PrescriptionSummary} from '../../components/prescription/PrescriptionSummary';
import {StoredPhoto} from '../../components/record/StoredPhoto';
import {Badge} from '../../components/ui/Badge';
import {Icon} from '../../components/ui/Icon';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {UserText} from '../../components/ui/UserText';
import {dayShown, isPrescription} from '../../domain/history';
import {lacksOwnScale, usesScaleOf} from '../../domain/optics/ScaleMethods';
import {isPrecise} from '../../domain/optics/TotalSource';
import {titleOf} from '../../domain/prescription/Format';
import {RLM} from '../../domain/text/Bidi';
import {useDirection, useFormat} from '../../i18n';
import {border, colors, radius, size, space} from '../../theme';
import {SwipeToDelete} from './SwipeToDelete';

function PdValues({record, profile, linesOf}) {
  const {t} = useTranslation();
  const {title, near, badge} = linesOf(record);
  const isCalibrated = isPrecise(record) || (!lacksOwnScale(profile) && usesScaleOf(record, profile));
  const label = badge || (isCalibrated && t('profiles.calibrated'));
  return (
    <>
      <Txt variant="title">{title}</Txt>
      {near ? <Txt variant="small">{near}</Txt> : null}
      {label ? <Badge tone={record.sample || record.markedWrong ? 'warning' : 'info'} label={label} /> : null}
    </>
  );
}

function PrescriptionValues({record, isPremium}) {
  const {t} = useTranslation();
  return (
    <>
      <Txt variant="title">{titleOf(t, record)}</Txt>
      {isPremium ? <PrescriptionSummary hideTitle prescription={record} testID="history.powers" /> : null}
      <ExpiryBadge brief expiryDate={record.expiryDate} replaced={record.replaced} />
    </>
  );
}

const THUMBNAIL_HEIGHT = (4 / 3) * size.thumbnail;

/** A precise measurement keeps only the band of the eyes, whose middle is bare skin, so its thumbnail shows one eye. */
function eyeCrop({photoWidth, photoHeight, rightPupil}) {
  const scale = THUMBNAIL_HEIGHT / photoHeight;
  return {
    alignSelf: 'center',
    width: scale * photoWidth,
    height: THUMBNAIL_HEIGHT,
    transform: [{translateX: scale * (photoWidth / 2 - rightPupil.x)}],
  };
}

function Thumbnail({record}) {
  const name = record.photoUri ?? record.frontPhotoUri;
  const isBand = record.photoWidth > 2 * record.photoHeight;
  return (
    <View aria-hidden>
      {name ? (
        <StoredPhoto
          thumbnail
          name={name}
          style={styles.thumbnail}
          imageStyle={isBand ? eyeCrop(record) : null}
          testID="history.thumbnail"
        />
      ) : (
        <View style={[styles.thumbnail, styles.noPhoto]}>
          <Icon name="ruler" size={size.iconLarge} />
        </View>
      )}
    </View>
  );
}

export const HistoryRow = memo(({record, profile, isPremium, linesOf, onOpen, onDelete}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const direction = useDirection();
  // A browser ends a swipe with a click, which must not open the record.
  const swiping = useRef(false);
  const Values = isPrescription(record) ? PrescriptionValues : PdValues;
  const date = format.date(dayShown(record));
  const remove = () => onDelete(record);
  return (
    <SwipeToDelete onDelete={remove} onSwiping={(now) => (swiping.current = now)} testID="history.swipe">
      <View style={styles.row}>
        <Touch
          onPress={() => swiping.current || onOpen(record)}
          accessibilityActions={[{name: 'delete', label: t('history.deleteRecord', {name: profile.name, date})}]}
          onAccessibilityAction={({nativeEvent}) => nativeEvent.actionName === 'delete' && remove()}
          onKeyDown={({key}) => key === 'Delete' && remove()}
          style={styles.record}
          testID="history.row">
          <Thumbnail record={record} />
          <View style={styles.text}>
            <Values record={record} profile={profile} isPremium={isPremium} linesOf={linesOf} />
            <Txt variant="small" color="secondary">
              {`${direction === 'rtl' ? RLM : ''}\u2068${profile.name}\u2069 · \u2068${date}\u2069`}
            </Txt>
            {record.note ? (
              <UserText variant="small" color="secondary" numberOfLines={2}>
                {record.note}
              </UserText>
            ) : null}
          </View>
          <Icon name="chevron-right" color="secondary" points />
        </Touch>
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    borderBottomWidth: border.thin,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  record: {flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md},
  thumbnail: {width: size.thumbnail, height: THUMBNAIL_HEIGHT, borderRadius: radius.tile},
  noPhoto: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.wash},
  text: {flex: 1, gap: space.xxs},
});
