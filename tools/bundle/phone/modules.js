import {input, reportError, setActivity} from './vm';

const {files, appModules} = input;

/** The exports of a file in the bundle, by its path from the project's root. */
export function exportsOf(file) {
  const id = Object.keys(files).find((each) => files[each] === file);
  if (id === undefined) {
    throw new Error(`${file} is not in the bundle.`);
  }
  return globalThis.__r(Number(id));
}

/** Metro does not check names: one that a module lacks is undefined until the line that uses it runs. */
function importProblem({id, members, isInterop, isCalled}) {
  const loaded = globalThis.__r(id);
  const exported = isInterop && !loaded.__esModule ? {...loaded, default: loaded} : loaded;
  const name = members.join('.');
  if (members.length > 0 && !(members[0] in exported)) {
    return `${files[id]} does not export ${members[0]}`;
  }
  // What the app's own modules hold can change as it runs.
  const isFixed = files[id].includes('node_modules/');
  const isCallable = () => typeof members.reduce((value, member) => value?.[member], exported) === 'function';
  return isCalled && isFixed && !isCallable() ? `${name} of ${files[id]} is not a function` : null;
}

function checkModule({id, imports}, createSerializable) {
  const exported = Object.values(globalThis.__r(id) ?? {});
  imports
    .map(importProblem)
    .filter(Boolean)
    .forEach((problem) => reportError(problem));
  // threads.js checks each worklet that is serialised, and all that it reaches.
  exported.filter((value) => value?.__workletHash).forEach((worklet) => createSerializable(worklet));
}

/** Loads each of the app's modules, whether or not a screen would, and checks its imports and its worklets. */
export async function loadEveryModule() {
  const {createSerializable} = exportsOf('node_modules/react-native-worklets/src/index.ts');
  for (const module of appModules) {
    try {
      setActivity(files[module.id]);
      checkModule(module, createSerializable);
    } catch (error) {
      reportError(error);
    }
  }
  return `loaded ${appModules.length} modules of the app, with their imports and worklets`;
}
