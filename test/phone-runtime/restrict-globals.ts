import { runInNewContext } from 'node:vm';

/** What Hermes, React Native and Expo add to ECMAScript, without `fetch` and its classes: the app is offline. */
const PHONE_GLOBAL_NAMES =
  `AbortController AbortSignal DOMException ReadableStream TextDecoder TextEncoder URL URLSearchParams atob
  btoa clearImmediate clearInterval clearTimeout global performance queueMicrotask setImmediate setInterval setTimeout
  structuredClone`.split(/\s+/);

const ITERATOR_PROTOTYPE = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

/** Built-ins of V8 that Hermes lacks, or is not known to have. */
const MISSING_PROPERTIES = [
  [
    globalThis,
    [
      'AsyncDisposableStack',
      'Atomics',
      'DisposableStack',
      'Iterator',
      'SharedArrayBuffer',
      'Temporal',
      'WebAssembly',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
  ],
  [ITERATOR_PROTOTYPE, Object.getOwnPropertyNames(ITERATOR_PROTOTYPE)],
  [ArrayBuffer.prototype, ['resize', 'transfer', 'transferToFixedLength']],
  [RegExp, ['escape']],
  [Object.getPrototypeOf(Uint8Array.prototype), ['toSorted']],
  [Uint8Array, ['fromBase64', 'fromHex']],
  [Uint8Array.prototype, ['toBase64', 'toHex']],
];

/** `Symbol.dispose` and `Symbol.asyncDispose` cannot be deleted, so a copy of the constructor omits them. */
function createRestrictedSymbol(NativeSymbol) {
  const { dispose, asyncDispose, ...descriptors } = Object.getOwnPropertyDescriptors(NativeSymbol);
  return Object.defineProperties((description) => NativeSymbol(description), descriptors);
}

function createRestrictedRegExp(NativeRegExp) {
  function createPattern([source, flags]) {
    if (flags?.includes('v')) throw new SyntaxError(`Hermes does not implement flags=${flags}`);
    return new NativeRegExp(source, flags);
  }
  return new Proxy(NativeRegExp, {
    apply: (_target, _receiver, parameters) => createPattern(parameters),
    construct: (_target, parameters) => createPattern(parameters),
  });
}

/** Irreversibly reduces this process's globals to the phone's. Load every Node module first. */
export function restrictGlobals() {
  const allowedNames = [...runInNewContext('Object.getOwnPropertyNames(globalThis)'), ...PHONE_GLOBAL_NAMES];
  for (const name of Object.getOwnPropertyNames(globalThis)) {
    if (!allowedNames.includes(name)) delete globalThis[name];
  }
  for (const [owner, names] of MISSING_PROPERTIES) for (const name of names) delete owner[name];
  Object.assign(globalThis, {
    Blob: function Blob() {
      throw new Error('React Native cannot create a Blob from bytes');
    },
    RegExp: createRestrictedRegExp(RegExp),
    Symbol: createRestrictedSymbol(Symbol),
    navigator: { product: 'ReactNative' },
    process: { env: { NODE_ENV: 'production' } },
    self: globalThis,
    window: globalThis,
  });
}
