// Reads, from a bundle that is not minified, what the started app is then checked against.
import fs from 'node:fs';
import {parseSync, traverse} from '@babel/core';

const MODULE_END = /\},(\d+)(?:,(\[[\d,nul]*\]))?\);/g;
/** The functions that take a plain function back to the thread that it came from. */
const HANDS_BACK = /^(scheduleOnRN|runOnJS)$/;

/** Each module as {id, file, code, dependencies}, the last being ids. */
export function readModules(source) {
  const lines = fs.readFileSync(source, 'utf8').split('\n');
  const {sections} = JSON.parse(fs.readFileSync(`${source}.map`, 'utf8'));
  return sections.flatMap(({offset, map}, index) => {
    const text = lines.slice(offset.line, sections[index + 1]?.offset.line).join('\n');
    const end = text.startsWith('__d(') && [...text.matchAll(MODULE_END)].at(-1);
    if (!end) {
      return [];
    }
    const code = text.slice(0, end.index + end[0].length);
    return [{id: Number(end[1]), file: map.sources[0], code, dependencies: JSON.parse(end[2] ?? '[]')}];
  });
}

/** What an expression takes from another module, as {index, members, isInterop}, or null. `files` are by that index. */
function importOf(path, files) {
  if (path.isMemberExpression({computed: false})) {
    const object = importOf(path.get('object'), files);
    return object && {...object, members: [...object.members, path.node.property.name]};
  }
  if (path.isSequenceExpression()) {
    return importOf(path.get('expressions').at(-1), files);
  }
  if (path.isIdentifier()) {
    const binding = path.scope.getBinding(path.node.name);
    const isAlias = binding?.constant && binding.path.isVariableDeclarator() && binding.path.get('id').isIdentifier();
    return isAlias ? importOf(binding.path.get('init'), files) : null;
  }
  if (!path.isCallExpression() || path.node.arguments.length === 0) {
    return null;
  }
  const [first] = path.get('arguments');
  if (path.node.callee.name === 'require') {
    return {index: first.node.property.value, members: [], isInterop: false};
  }
  // Babel wraps a module that is imported whole, or by default, in a helper: one that it imports, or writes in place.
  const callee = files[importOf(path.get('callee'), files)?.index] ?? path.node.callee.name;
  const wrapped = /interopRequire/.test(callee) && importOf(first, files);
  return wrapped ? {...wrapped, isInterop: true} : null;
}

/** The worklets plugin makes each worklet in a factory, whose parameters are its code and all that it captures. */
function workletOf(factory) {
  const [code, ...captured] = factory.node.params[0].elements;
  const isTopLevel = !factory.getFunctionParent().getFunctionParent();
  const describe = ({name}) => {
    const uses = factory.scope.getBinding(name).referencePaths.filter((use) => use.getFunctionParent() !== factory);
    return {
      name,
      isHandedBack: uses.every(({key, parent}) => key === 0 && HANDS_BACK.test(parent.callee?.name)),
      mustExist: isTopLevel || uses.some(({key}) => key === 'callee'),
    };
  };
  return {hash: code.name.match(/\d+/)[0], captured: captured.map(describe)};
}

/** A module's `imports`, each {id, members, isInterop, isCalled}, and its `worklets`, each {hash, captured}. */
export function describeModule({code, dependencies}, files) {
  const dependencyFiles = dependencies.map((id) => files[id]);
  const imports = new Map();
  const worklets = [];
  function addImport(path, isCalled) {
    const found = importOf(path, dependencyFiles);
    if (found && (isCalled || found.members.length === 1)) {
      const use = {id: dependencies[found.index], members: found.members, isInterop: found.isInterop, isCalled};
      imports.set(JSON.stringify(use), use);
    }
  }
  const withoutBytecode = code.replace(/new Uint8Array\(\[[\d, ]+\]\)/g, 'null');
  traverse(parseSync(withoutBytecode, {configFile: false, babelrc: false}), {
    MemberExpression: (path) => addImport(path, false),
    'CallExpression|NewExpression': (path) => addImport(path.get('callee'), true),
    FunctionExpression(path) {
      if (/^_worklet_\d+_init_data$/.test(path.node.params[0]?.elements?.[0]?.name)) {
        worklets.push(workletOf(path));
      }
    },
  });
  return {imports: [...imports.values()], worklets};
}
