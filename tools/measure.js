// Measures the photos of a faces file with the app's own scan: one line of JSON for each record, in order.
import path from 'node:path';
import {parseArgs} from 'node:util';

import {readDepth} from './measure/depthMaps';
import {cardInPhoto, isUsableRecord, measurePhoto, readFaces, readPhoto, splitInPhoto} from './measure/photos';
import {writeStagePictures} from './measure/stagePictures';

async function measureRecord(folder, record, picturePrefix) {
  const isUsable = isUsableRecord(record);
  const photo = isUsable ? await readPhoto(folder, record).catch(() => null) : null;
  const card = record?.withCard ? {card: photo && cardInPhoto(photo)} : {};
  if (!photo) {
    return {refused: isUsable ? 'unreadable' : 'badRecord', ...card};
  }
  if (picturePrefix) {
    await writeStagePictures(photo, picturePrefix);
  }
  const depth =
    record.depth === undefined ? null : await readDepth(folder, record).catch(() => ({refused: 'badDepth'}));
  const scan = depth?.refused ? depth : measurePhoto(photo, depth);
  const split = record.noseBridge !== undefined && !scan.refused ? splitInPhoto(photo, record, scan) : {};
  return {...scan, ...split, ...card};
}

async function main() {
  const options = {draw: {type: 'string'}, json: {type: 'boolean'}};
  const {values, positionals} = parseArgs({allowPositionals: true, options});
  const [facesFile] = positionals;
  if (!facesFile) {
    throw new Error('Usage: npm run measure -- <faces.json> [--draw=<folder>]');
  }
  const {records, folder} = readFaces(facesFile);
  for (const [index, record] of records.entries()) {
    const picturePrefix = values.draw && path.resolve(process.env.INIT_CWD ?? '.', values.draw, String(index + 1));
    console.log(JSON.stringify({file: record?.file ?? null, ...(await measureRecord(folder, record, picturePrefix))}));
  }
}

// A reader such as `head` may close the pipe before the last record.
process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1));

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
