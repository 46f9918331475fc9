// A Hermes VM has no modules and draws nothing, so all that a launch needs is written beside the bundle first.
import fs from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';
import {drawFace} from '../../js/sample/DrawnFace';
import {makeMeasurement, makePrescription, storedEntries} from '../../test/records';
import {renderImage} from '../face/render';
import {describeModule} from './readModules';

const SCENES = {
  watching: {gaze: 'phone'},
  lookingFar: {gaze: 'far'},
  withCard: {gaze: 'phone', card: true, distanceMm: 300},
};

async function writeScene(options, file) {
  const drawing = drawFace(options);
  const {luma, chroma, width, height} = await renderImage(drawing, {colour: true});
  fs.writeFileSync(file, Buffer.concat([luma, chroma.cb]));
  const {detection, focalPx, pupils, card} = drawing.truth;
  return {file, width, height, focalPx, face: detection.face, pupils, cardWidthPx: card?.widthPx};
}

/** Resolves to the bundle with its `script`, the stand-in phone, and the `input` file which that script reads. */
export async function writeInputs(bundle) {
  const folder = path.join(bundle.folder, 'launch');
  const [script, input] = ['phone.js', 'input.json'].map((name) => path.join(folder, name));
  await build({entryPoints: [path.join(__dirname, 'phone/index.js')], bundle: true, outfile: script});

  const scenes = {};
  for (const [name, options] of Object.entries(SCENES)) {
    scenes[name] = await writeScene(options, path.join(folder, `${name}.yuv`));
  }
  const {platform, modules} = bundle;
  const files = Object.fromEntries(modules.map(({id, file}) => [id, file]));
  const appModules = modules.filter(({file}) => !file.includes('node_modules/'));
  const data = {
    platform,
    scenes,
    files,
    appModules: appModules.map((module) => ({id: module.id, ...describeModule(module, files)})),
    stored: storedEntries({measurements: [makeMeasurement()], prescriptions: [makePrescription()]}),
  };
  fs.writeFileSync(input, JSON.stringify(data));
  return {...bundle, script, input};
}
