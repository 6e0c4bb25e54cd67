import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { Skia } from '@shopify/react-native-skia';

// On a phone a worklet runs from its source text and a copy of its closure.
// Jest and the browser call the original function, which hides closure faults.

const LIB_DIRECTORY = path.join(__dirname, '../../../../src/lib');
const RUNTIME_GLOBAL_PATTERN =
  /^(\w*Array|ArrayBuffer|DataView|Boolean|\w*Error|Infinity|JSON|Map|Math|NaN|Number|Object|RegExp|Set|String|Symbol|parseFloat|parseInt|undefined)$/;

const workletFiles = readdirSync(LIB_DIRECTORY, { recursive: true }).filter(
  (file) =>
    file.endsWith('.ts') &&
    readFileSync(path.join(LIB_DIRECTORY, file), 'utf8').includes("'worklet'"),
);

function listUnboundNames(code) {
  const names = new Set();
  traverse(parseSync(`(${code})`, { configFile: false }), {
    ReferencedIdentifier({ node, scope }) {
      if (!scope.getBinding(node.name)) names.add(node.name);
    },
  });
  return [...names].filter((name) => !RUNTIME_GLOBAL_PATTERN.test(name));
}

function listFaults(value, name, visited) {
  if (Object(value) !== value || visited.has(value)) return [];
  visited.add(value);
  const listEntryFaults = (object, prefix) =>
    Object.entries(object).flatMap(([key, entry]) =>
      entry === undefined
        ? [`${prefix} captures ${key} before its definition`]
        : listFaults(entry, `${prefix}.${key}`, visited),
    );

  if (typeof value === 'function') {
    if (!value.__workletHash) return [`${name} is not a worklet`];
    return [
      ...listUnboundNames(value.__initData.code).map(
        (unboundName) => `${value.name} cannot resolve ${unboundName}`,
      ),
      ...listEntryFaults(value.__closure, value.name),
    ];
  }
  if (Array.isArray(value) || value.constructor === Object)
    return listEntryFaults(value, name);
  const isSerializable =
    ArrayBuffer.isView(value) || [Map, Set, RegExp].includes(value.constructor);
  return isSerializable ? [] : [`${name} is a class instance`];
}

function listWorkletFaults(worklets) {
  // On a phone Skia is a host object, which is passed by reference.
  return listFaults(worklets, 'worklets', new Set([Skia]));
}

test('every exported worklet can run on a worklet runtime', () => {
  const worklets = workletFiles
    .flatMap((file) =>
      Object.values(jest.requireActual(path.join(LIB_DIRECTORY, file))),
    )
    .filter((value) => value?.__workletHash);
  expect(worklets.length).toBeGreaterThan(0);
  expect(listWorkletFaults(worklets)).toEqual([]);
});

test('the check detects each kind of fault', () => {
  const defaultValue = 1;
  const date = new Date();
  const plainFunction = () => 2;
  function faultyWorklet(value = defaultValue) {
    'worklet';
    return [value, date, plainFunction(), laterWorklet()];
  }
  function laterWorklet() {
    'worklet';
    return 3;
  }
  expect(listWorkletFaults([faultyWorklet])).toEqual([
    'faultyWorklet cannot resolve defaultValue',
    'faultyWorklet.date is a class instance',
    'faultyWorklet.plainFunction is not a worklet',
    'faultyWorklet captures laterWorklet before its definition',
  ]);
});
