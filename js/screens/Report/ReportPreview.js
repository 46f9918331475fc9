import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/ui/Icon';
import {Touch} from '../../components/ui/Touch';
import {Txt} from '../../components/ui/Txt';
import {ZoomViewer} from '../../components/ui/ZoomViewer';
import {PdfPage} from '../../platform/Pdf';
import {border, colors, radius, shadows, size, space} from '../../theme';

export function ReportProgress({paper}) {
  const {t} = useTranslation();
  return (
    <View role="status" style={[styles.page, styles.waiting, {aspectRatio: paper.width / paper.height}]}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Txt color="secondary" center testID="report.progress">
        {t('report.making')}
      </Txt>
    </View>
  );
}

/** The pages of the real file. It has the test id `report.preview` once all of them are drawn. */
export function ReportPreview({pdf, paper, onError}) {
  const {t} = useTranslation();
  const [drawn, setDrawn] = useState({});
  const [enlarged, setEnlarged] = useState(null);
  const aspectRatio = paper.width / paper.height;
  const pages = Array.from({length: pdf.pageCount}, (_, index) => index + 1);
  return (
    <View style={styles.pages} testID={pages.every((page) => drawn[page]) ? 'report.preview' : 'report.drawing'}>
      {pages.map((page) => (
        <Touch
          key={page}
          aria-label={t('report.enlarge', {page})}
          onPress={() => setEnlarged(page)}
          style={[styles.page, {aspectRatio}]}
          testID={`report.page.${page}`}>
          <PdfPage
            uri={pdf.uri}
            page={page}
            onDrawn={() => setDrawn((before) => ({...before, [page]: true}))}
            onError={onError}
          />
          <View style={styles.lens}>
            <Icon name="magnify-plus-outline" color="onPrimary" />
          </View>
        </Touch>
      ))}
      <ZoomViewer
        visible={enlarged !== null}
        label={t('report.sheet.page', {page: enlarged, total: pdf.pageCount})}
        aspectRatio={aspectRatio}
        onClose={() => setEnlarged(null)}>
        <PdfPage uri={pdf.uri} page={enlarged} enlarged onError={onError} />
      </ZoomViewer>
    </View>
  );
}

const styles = StyleSheet.create({
  pages: {gap: space.lg},
  page: {
    width: '100%',
    borderWidth: border.thin,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    ...shadows.tile,
  },
  waiting: {alignItems: 'center', gap: space.md, padding: space.lg, paddingTop: size.illustration},
  lens: {
    position: 'absolute',
    top: -space.sm,
    end: -space.sm,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
