import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

const ANDROID_TIMEOUT_MS = 30000;
const LETTER = {width: 612, height: 792};

/**
 * There is no print engine here, so the "PDF" holds the HTML it was made from. `jobs` has each job's paper, margin
 * and page colour. `loading` stands for the web view: a promise that a test can hold back or reject.
 */
export const fakePrinter = {
  jobs: [],
  loading: null,
  current: null,
  reset() {
    Object.assign(this, {jobs: [], loading: null, current: null});
  },
};

const never = new Promise(() => {});
const failure = (code) => Object.assign(new Error(code), {code});

async function print(job, filePath) {
  await writeFile(filePath, job.html, 'utf8');
  return {filePath, numberOfPages: String(job.html.match(/class="page\b/g)?.length ?? 1), base64: ''};
}

function start({html, width, height}, look) {
  const job = {html, paper: height ? {width, height} : LETTER, ...look};
  fakePrinter.jobs.push(job);
  fakePrinter.current = job;
  return job;
}

async function onIos(options) {
  const job = start(options, {margin: options.padding ?? 10, colour: options.bgColor ?? '#F6F5F0'});
  // A failed load is never reported, and a newer job drops this one's promise.
  await Promise.resolve(fakePrinter.loading).catch(() => never);
  if (fakePrinter.current !== job) {
    return never;
  }
  const folder = options.directory === 'Documents' ? DocumentDirectoryPath : TemporaryDirectoryPath;
  return print(job, `${folder.replace(/\/$/, '')}/${options.fileName}.pdf`);
}

async function onAndroid(options) {
  if (options.fileName.includes('/')) {
    throw failure('INVALID_FILENAME');
  }
  if (fakePrinter.current) {
    throw failure('CONVERSION_IN_PROGRESS');
  }
  const job = start(options, {margin: 0, colour: '#FFFFFF'});
  let timer;
  try {
    await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(failure('PDF_CONVERSION_TIMEOUT')), ANDROID_TIMEOUT_MS);
      Promise.resolve(fakePrinter.loading).then(resolve, () => reject(failure('WEBVIEW_ERROR')));
    });
    const folder = options.directory ? `/storage/emulated/0/Android/data/${options.directory}` : CachesDirectoryPath;
    return await print(job, `${folder}/${options.fileName}${fakePrinter.jobs.length}.pdf`);
  } finally {
    clearTimeout(timer);
    fakePrinter.current = null;
  }
}

export const generatePDF = (options) => (Platform.OS === 'ios' ? onIos(options) : onAndroid(options));
