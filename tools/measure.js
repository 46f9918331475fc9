// Measures the photos of a faces file with the app's own scan: one line of JSON for each record, in order.
import {positionalArguments} from './bench/output';
import {readDepth} from './measure/depthMaps';
import {cardInPhoto, isUsableRecord, measurePhoto, readFaces, readPhoto, splitInPhoto} from './measure/photos';

async function measureRecord(folder, record) {
  const isUsable = isUsableRecord(record);
  const photo = isUsable ? await readPhoto(folder, record).catch(() => null) : null;
  const card = record?.withCard ? {card: photo && cardInPhoto(photo)} : {};
  if (!photo) {
    return {refused: isUsable ? 'unreadable' : 'badRecord', ...card};
  }
  const depth =
    record.depth === undefined ? null : await readDepth(folder, record).catch(() => ({refused: 'badDepth'}));
  const scan = depth?.refused ? depth : measurePhoto(photo, depth);
  const split = record.noseBridge !== undefined && !scan.refused ? splitInPhoto(photo, record, scan) : {};
  return {...scan, ...split, ...card};
}

async function main() {
  const [facesFile] = positionalArguments();
  if (!facesFile) {
    throw new Error('Usage: npm run measure -- <faces.json>');
  }
  const {records, folder} = readFaces(facesFile);
  for (const record of records) {
    console.log(JSON.stringify({file: record?.file ?? null, ...(await measureRecord(folder, record))}));
  }
}

// A reader such as `head` may close the pipe before the last record.
process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1));

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
