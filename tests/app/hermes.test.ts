import { transformSync } from 'esbuild';
import { Linter } from 'eslint';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

// The browser tests run on V8, which has much that a phone's engine lacks. Before adding a name
// here, find it in Hermes, in React Native's set-up or in Expo's runtime.
const LANGUAGE = `Array ArrayBuffer Boolean DataView Date Error Float32Array Float64Array Infinity
  Int8Array Int16Array Int32Array JSON Map Math NaN Number Object Promise RangeError RegExp Set String
  Symbol TextEncoder TypeError Uint8Array Uint8ClampedArray Uint16Array Uint32Array WeakMap WeakSet atob btoa
  decodeURIComponent encodeURIComponent globalThis isFinite isNaN parseFloat parseInt undefined`;
const REACT_NATIVE = `AbortController AbortSignal cancelAnimationFrame clearInterval clearTimeout console
  performance process queueMicrotask requestAnimationFrame require setInterval setTimeout`;
const EXPO = 'fetch structuredClone TextDecoder URL URLSearchParams';
const PRESENT = new Set([LANGUAGE, REACT_NATIVE, EXPO].join(' ').split(/\s+/));

/** Methods that Hermes lacks, or that only some of its releases have. */
const ABSENT = [
  'CallExpression[callee.property.name=/^(toSorted|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference|toBase64|fromBase64|transferToFixedLength|throwIfAborted)$/]',
  "CallExpression[callee.property.name=/^(union|intersection|difference)$/][callee.object.name!='z']",
  'MemberExpression[object.name=/^(Object|Map|Array|Promise|RegExp)$/][property.name=/^(groupBy|fromAsync|try|withResolvers|escape)$/]',
  // Iterator helpers.
  "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
  // These take zones from the system's table, which throws on some valid names.
  'CallExpression[callee.property.name=/^toLocale(Date|Time)String$/]',
];

function absentIn(source: string, loader: 'ts' | 'tsx' = 'ts'): string[] {
  const { code } = transformSync(source, { loader, jsx: 'automatic' });
  const linter = new Linter();
  const calls = linter.verify(
    code,
    { rules: { 'no-restricted-syntax': ['error', ...ABSENT] } },
    { allowInlineConfig: false },
  );
  const { through, variables } = linter.getSourceCode().scopeManager.globalScope;
  const globals = [...through, ...variables.flatMap(({ references }) => references)];
  return [
    ...globals.map(({ identifier }) => identifier.name).filter((name) => !PRESENT.has(name)),
    ...calls.map(({ line }) => code.split('\n')[line - 1].trim()),
  ];
}

test.for([
  'new Intl.RelativeTimeFormat()',
  'new DecompressionStream("gzip")',
  'crypto.randomUUID()',
  'document.title',
  '[2, 1].toSorted()',
  'new Map().values().map(String)',
])('the check finds %s', (source) => {
  expect(absentIn(`export default ${source}`)).toHaveLength(1);
});

test('code that runs on phones uses nothing that Hermes lacks', () => {
  const files = ['app', 'core', 'state', 'theme', 'ui']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.web|\.d)\.tsx?$/.test(file));
  const found = [...files, 'App.tsx', 'index.tsx'].flatMap((file) =>
    absentIn(readFileSync(file, 'utf8'), file.split('.').pop()).map((use) => `${file}: ${use}`),
  );
  expect(files.length).toBeGreaterThan(100);
  expect(found).toEqual([]);
});
