import {parseSync, traverse} from '@babel/core';
import fs from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const read = (file) => fs.readFileSync(path.resolve(ROOT, file), 'utf8');
export const exists = (file) => fs.existsSync(path.resolve(ROOT, file));
export const manifest = JSON.parse(read('package.json'));

export const filesIn = (folder) => fs.readdirSync(path.join(ROOT, folder)).map((file) => `${folder}/${file}`);

/** The JavaScript files under these folders, as paths from the root. */
export const scriptsIn = (...folders) =>
  folders.filter(exists).flatMap((folder) =>
    fs
      .readdirSync(path.join(ROOT, folder), {recursive: true})
      .filter((file) => /\.[cm]?js$/.test(file))
      .map((file) => [folder, ...file.split(path.sep)].join('/')),
  );

export const appScripts = () => scriptsIn('js').filter((file) => !file.includes('/__tests__/'));

export function parse(file) {
  const plugins = file.endsWith('.ts') ? ['typescript'] : [file.endsWith('.tsx') ? 'typescript' : 'flow', 'jsx'];
  // React Native's own source has Flow syntax that only its preset reads.
  const syntax = /node_modules.react-native.index\.js$/.test(file)
    ? {presets: ['module:@react-native/babel-preset']}
    : {parserOpts: {plugins}};
  const options = {filename: file, cwd: ROOT, configFile: false, babelrc: false, sourceType: 'unambiguous'};
  return parseSync(read(file), {...options, ...syntax});
}

export const visit = (file, visitor) => traverse(parse(file), visitor);
