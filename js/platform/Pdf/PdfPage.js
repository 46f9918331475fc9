import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** One page of a PDF from `createPdf`, as a still picture that fills a parent of the paper's shape. */
export function PdfPage({uri, page, onDrawn, onError}) {
  return (
    <View style={styles.still}>
      <Pdf
        source={{uri}}
        page={page}
        fitPolicy={FIT_WIDTH}
        spacing={0}
        scrollEnabled={false}
        showsVerticalScrollIndicator={false}
        renderActivityIndicator={() => null}
        onLoadComplete={() => onDrawn?.()}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({still: {flex: 1, pointerEvents: 'none'}, fill: {flex: 1}});
