import fs from 'node:fs';
import {appScripts, manifest, read, ROOT, scriptsIn, visit} from './project';

/** Packages that none of our files names, each with the package that loads it without declaring it as a peer. */
const LOADED_BY = {
  '@babel/runtime': '@react-native/babel-preset',
  '@react-native-community/cli': 'react-native',
  '@react-native-masked-view/masked-view': '@react-navigation/stack',
  '@react-native/community-cli-plugin': 'react-native',
  '@react-native/eslint-config': 'eslint',
  'eslint-config-prettier': 'eslint',
  'eslint-plugin-import': 'eslint',
  'react-native-vision-camera-worklets': 'react-native-vision-camera',
  'webpack-cli': 'webpack',
  'webpack-dev-server': 'webpack',
};

const installed = (name) => JSON.parse(read(`node_modules/${name}/package.json`));
const rootScripts = fs.readdirSync(ROOT).filter((file) => file.endsWith('.js'));

function stringsIn(files) {
  const strings = new Set();
  for (const file of files) {
    visit(file, {
      StringLiteral: ({node}) => {
        strings.add(node.value.replace(/^module:|^.*node_modules\//, ''));
      },
    });
  }
  return [...strings];
}

/** Those of `packages` that the files do not name, the commands do not run and no package in use requires. */
function unused(packages, files, commands = []) {
  const strings = stringsIn(files);
  const isNamed = (name) => strings.some((text) => text === name || text.startsWith(`${name}/`));
  const isRun = (name) => {
    const {bin = {}} = installed(name);
    return (typeof bin === 'string' ? [name] : Object.keys(bin)).some((command) => commands.includes(command));
  };
  const declared = Object.keys({...manifest.dependencies, ...manifest.devDependencies});
  const used = new Set(declared.filter((name) => isNamed(name) || isRun(name)));
  for (const user of used) {
    const {peerDependencies = {}, peerDependenciesMeta = {}} = installed(user);
    const requires = (name) =>
      LOADED_BY[name] === user || (name in peerDependencies && !peerDependenciesMeta[name]?.optional);
    declared.filter(requires).forEach((name) => used.add(name));
  }
  return Object.keys(packages).filter((name) => !used.has(name));
}

test('the app uses every dependency', () => {
  const files = [...appScripts(), ...scriptsIn('web'), ...rootScripts.filter((file) => file.startsWith('index.'))];
  expect(unused(manifest.dependencies, files)).toEqual([]);
});

test('the tools and tests use every development dependency', () => {
  const files = [...scriptsIn('js', 'web', 'tools', 'test', 'e2e', '__mocks__'), ...rootScripts];
  const others = files.filter((file) => file !== 'test/native/dependencies.test.js');
  const commands = Object.values(manifest.scripts).flatMap((script) => script.split(' '));
  expect(unused(manifest.devDependencies, others, commands)).toEqual([]);
});
