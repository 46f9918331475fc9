import {types} from '@babel/core';
import {build} from 'esbuild';
import path from 'node:path';
import {parse, ROOT, visit} from './project';

const EXTENSIONS = ['.js', '.jsx', '.mjs', '.json', '.ts', '.tsx'];
const variants = (...suffixes) => EXTENSIONS.flatMap((extension) => suffixes.map((suffix) => suffix + extension));

/** How Metro and webpack choose a package's file. Neither looks in __mocks__. */
const TARGETS = {
  phone: {
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    resolveExtensions: variants('.ios', '.native', ''),
  },
  browser: {
    conditions: ['browser'],
    mainFields: ['browser', 'module', 'main'],
    resolveExtensions: variants('.web', ''),
    alias: {'react-native': 'react-native-web'},
  },
};

const nameOf = (node) => node.name ?? node.value;
const isRequire = (node) => node?.callee?.name === 'require' && node.arguments[0]?.type === 'StringLiteral';
const isExports = (node) => node?.name === 'exports' || types.matchesPattern(node, 'module.exports');
const isType = (node) => node.exportKind === 'type' || node.declaration?.declare;

/** Every {source, name} that a file takes from another module, by import, namespace or destructuring. */
export function importsOf(file) {
  const found = [];
  visit(file, {
    'ImportDeclaration|ExportNamedDeclaration'({node, scope}) {
      const source = node.source?.value;
      for (const {type, imported, local} of source ? node.specifiers : []) {
        if (type === 'ImportNamespaceSpecifier') {
          const uses = scope.getBinding(local.name).referencePaths.map(({parent}) => parent);
          const members = uses.filter((use) => use.property && !use.computed);
          found.push(...members.map(({property}) => ({source, name: property.name})));
        } else if (local) {
          found.push({source, name: type === 'ImportDefaultSpecifier' ? 'default' : nameOf(imported ?? local)});
        }
      }
    },
    VariableDeclarator({node: {id, init}}) {
      const call = init?.type === 'AwaitExpression' ? init.argument : init;
      const source = (isRequire(call) || call?.callee?.type === 'Import') && call.arguments[0].value;
      if (source && id.type === 'ObjectPattern') {
        found.push(...id.properties.filter(({key}) => key).map(({key}) => ({source, name: nameOf(key)})));
      }
    },
  });
  return found;
}

/** The names that a file exports itself, and the modules whose names it passes on. */
function declaredExports(file) {
  const names = [];
  const passedOn = [];
  const {program} = parse(file);
  for (const node of program.body.filter((statement) => !isType(statement))) {
    if (node.type === 'ExportAllDeclaration') {
      passedOn.push(node.source.value);
    } else if (node.type === 'ExportDefaultDeclaration') {
      names.push('default');
    } else if (node.type === 'ExportNamedDeclaration') {
      const {declaration, specifiers} = node;
      const declared = declaration?.id ? [declaration.id] : (declaration?.declarations ?? []).map(({id}) => id);
      names.push(...declared.flatMap((id) => Object.keys(types.getBindingIdentifiers(id))));
      names.push(...specifiers.filter((specifier) => !isType(specifier)).map(({exported}) => nameOf(exported)));
    }
  }
  if (program.body.some((node) => node.type.startsWith('Export'))) {
    return {names, passedOn};
  }

  // CommonJS. Its default export is the whole module, unless it was compiled from an ES module.
  const required = {};
  types.traverseFast(program, ({type, id, init, left, right, callee, arguments: args}) => {
    if (type === 'VariableDeclarator' && isRequire(init)) {
      required[id.name] = init.arguments[0].value;
    } else if (callee && types.matchesPattern(callee, 'Object.keys') && Object.hasOwn(required, args[0].name)) {
      // Babel's form of `export *`.
      passedOn.push(required[args[0].name]);
    } else if (type === 'AssignmentExpression' && isExports(left.object)) {
      names.push(nameOf(left.property));
    } else if (type === 'AssignmentExpression' && isExports(left)) {
      passedOn.push(...(isRequire(right) ? [right.arguments[0].value] : []));
      const object = right.expression ?? right;
      names.push(...(object.properties ?? []).filter(({key}) => key).map(({key}) => nameOf(key)));
    } else if (callee && types.matchesPattern(callee, 'Object.defineProperty') && args[0].name === 'exports') {
      // Not on module.exports, where React Native defines its removed names as getters that throw.
      names.push(args[1].value);
    } else if (callee?.name === '__exportStar' && isRequire(args[0])) {
      passedOn.push(args[0].arguments[0].value);
    }
  });
  return {names: names.includes('__esModule') ? names : [...names, 'default'], passedOn};
}

/** Calls `work` with exportsOf(source, importingFile), which reads the installed source as that target would. */
export async function withExports(target, work) {
  const cache = new Map();
  let result;
  const setup = ({onStart, resolve}) => {
    async function namesIn(file) {
      if (/\.(json|ttf)$/.test(file)) {
        return ['default'];
      }
      const {names, passedOn} = declaredExports(file);
      const others = await Promise.all(passedOn.map((source) => exportsOf(source, file)));
      return [...new Set([...names, ...others.flat().filter((name) => name !== 'default')])].sort();
    }
    async function exportsOf(source, from) {
      const resolveDir = path.dirname(path.resolve(ROOT, from));
      const {path: file, errors} = await resolve(source, {kind: 'import-statement', resolveDir});
      if (errors.length > 0) {
        throw new Error(`${from}: ${errors[0].text}`);
      }
      if (!cache.has(file)) {
        cache.set(file, namesIn(file));
      }
      return cache.get(file);
    }
    onStart(async () => {
      result = await work(exportsOf);
    });
  };
  // esbuild is here for its resolver alone, which only a plugin can reach.
  const options = {stdin: {contents: ''}, bundle: true, write: false, platform: 'neutral', logLevel: 'silent'};
  await build({...options, ...TARGETS[target], absWorkingDir: ROOT, plugins: [{name: 'exports', setup}]});
  return result;
}
