import {loadReader} from './Libraries';

const documents = new Map();
let worker;

/** Starts the reader's worker, so that it is running by the time there is a PDF to read. */
export async function startReader() {
  const pdfjs = await loadReader();
  worker ??= new pdfjs.PDFWorker();
  return pdfjs;
}

/** Keeps a PDF open under a new blob: URL. */
export async function openDocument(blob) {
  const pdfjs = await startReader();
  const data = await blob.arrayBuffer();
  // Each page is one large JPEG, which the browser's own decoder reads several times faster.
  const document = await pdfjs.getDocument({data, worker, isEvalSupported: false, isImageDecoderSupported: true})
    .promise;
  const uri = URL.createObjectURL(blob);
  documents.set(uri, document);
  return {uri, pageCount: document.numPages};
}

export const pageOf = async (uri, number) => documents.get(uri).getPage(number);

export async function closeDocument({uri}) {
  const document = documents.get(uri);
  documents.delete(uri);
  URL.revokeObjectURL(uri);
  await document?.destroy();
}
