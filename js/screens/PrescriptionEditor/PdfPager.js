import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../../components/ui/FieldParts';
import {IconButton} from '../../components/ui/IconButton';
import {Txt} from '../../components/ui/Txt';
import {FILE_LIMITS} from '../../domain/prescription/PhotoRules';
import {useFormat} from '../../i18n';
import {space} from '../../theme';
import {usePdf} from './usePdf';

/** Under the 'front' or 'back' photo, when it is one of a PDF's several pages: steps through the others. */
export function PdfPager({side, photos}) {
  const {t} = useTranslation();
  const format = useFormat();
  const page = useWatch({name: side})?.page;
  const {busy, refused, turn} = usePdf(photos);
  const pageCount = photos.pdf()?.pageCount;
  const testID = `editor.${side}.page`;
  const button = (step, name, icon) => (
    <IconButton
      outlined
      points
      repeats
      icon={icon}
      label={t('report.sheet.page', {page: format.number(page + step, 0), total: format.number(pageCount, 0)})}
      disabled={busy}
      onPress={() => turn(side, page, step)}
      testID={`${testID}.${name}`}
    />
  );
  if (page && refused) {
    return <FieldError text={t(`editor.error.${refused}`, FILE_LIMITS)} testID={testID} />;
  }
  return page && pageCount > 1 ? (
    <View style={styles.pager}>
      <View style={styles.end}>{page > 1 ? button(-1, 'previous', 'chevron-left') : null}</View>
      <Txt aria-live="polite" testID={testID}>
        {t('report.sheet.page', {page: format.number(page, 0), total: format.number(pageCount, 0)})}
      </Txt>
      <View style={styles.end}>{page < pageCount ? button(1, 'next', 'chevron-right') : null}</View>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  end: {flex: 1, alignItems: 'center'},
});
