import {generatePDF} from 'react-native-html-to-pdf';
import uuid from 'react-native-uuid';
import {pathOf, removeIfPresent} from '../Files';
import {oneAtATime} from './Queue';

export {PdfPage} from './PdfPage';

// Android gives up by itself after 30 s, and is then free for the next job. iOS never reports a failed load.
const TIMEOUT_MS = 35000;

function withTimeout(promise) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF took too long')), TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Turns HTML into a temporary PDF. `paper` is in points. Resolves to {uri, pageCount}. */
export const createPdf = oneAtATime(async ({html, paper}) => {
  const {filePath, numberOfPages} = await withTimeout(
    generatePDF({
      html,
      fileName: `report-${uuid.v4()}`,
      width: paper.width,
      height: paper.height,
      // Left alone, iOS prints beige pages with a margin that Android does not have.
      bgColor: '#FFFFFF',
      padding: 0,
    }),
  );
  return {uri: `file://${filePath}`, pageCount: Number(numberOfPages)};
});

/** Never rejects: whatever cannot be removed now goes at the next launch. */
export const discardPdf = ({uri}) => removeIfPresent(pathOf(uri)).catch(() => {});
