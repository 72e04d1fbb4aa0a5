// Stands in for the native half of react-native-worklets 0.10, after its
// ScriptLoader.h, WorkletRuntimeDecorator.cpp and Serializable.cpp. The other
// half, and the app, come from the exported bundle.
import { readFileSync } from 'node:fs';
import vm from 'node:vm';

const WORKLETS_ENTRY = -2;
const UI = 2;
const WORKER = 3;

/** A value on its way, which any runtime can rebuild from its own classes. */
const packed = (unpack) => ({ __serializableRef: true, unpack });
const primitive = (value) => packed(() => value);

const packedObject = (fields) =>
  packed((runtime) => {
    const object = new runtime.Object();
    for (const [key, field] of Object.entries(fields))
      object[key] = field.unpack(runtime);
    return object;
  });

const packedBuffer = (buffer) => {
  const bytes = new Uint8Array(buffer).slice();
  return packed((runtime) => new runtime.Uint8Array(bytes).buffer);
};

/** What the library holds on to until the main runtime's next full collection. */
export const retained = [];
/** Worklets that two threads could have unpacked at once, which their cache has no lock for. */
export const raced = [];
/** The worker whose own thread is running, if any. */
let thread = null;

/** A worklet keeps what it became on the first runtime to unpack it, as in Serializable.h. */
const retaining = (unpack) => {
  let first;
  return (runtime) => {
    if (!first) {
      first = { runtime, thread, value: unpack(runtime) };
      retained.push(first.value);
    }
    if (first.runtime === runtime) return first.value;
    if (first.thread) raced.push(first.value.__workletHash);
    return unpack(runtime);
  };
};

const SERIALIZERS = {
  createSerializableUndefined: () => primitive(undefined),
  createSerializableNull: () => primitive(null),
  createSerializableBoolean: primitive,
  createSerializableNumber: primitive,
  createSerializableString: primitive,
  createSerializableObject: packedObject,
  createSerializableArray: (items) =>
    packed((runtime) =>
      runtime.Array.from(items, (item) => item.unpack(runtime)),
    ),
  createSerializableArrayBuffer: packedBuffer,
  createSerializableArrayBufferView: (type, buffer, offset, length) => {
    const bytes = packedBuffer(buffer);
    return packed(
      (runtime) => new runtime[type](bytes.unpack(runtime), offset, length),
    );
  },
  createSerializableError: (name, message) =>
    packed((runtime) => Object.assign(new runtime.Error(message), { name })),
  createSerializableWorklet: (fields, retains) => {
    const unpack = (runtime) =>
      runtime.__valueUnpacker(packedObject(fields).unpack(runtime));
    return packed(retains ? retaining(unpack) : unpack);
  },
  createSerializableImport: (id, name) =>
    packed((runtime) => runtime.__r(id)[name]),
  // Such a function can only be handed back to the runtime that owns it.
  createSerializableNonWorkletFunction: (owned) => primitive({ owned }),
};

/** Defines the bundle's modules without starting the app, then starts the library. */
const enter = (runtime, evaluate) => {
  let metroRequire;
  Object.defineProperty(runtime, '__r', {
    configurable: true,
    get: () => () => {},
    set: (value) => (metroRequire = value),
  });
  evaluate();
  Object.defineProperty(runtime, '__r', { value: metroRequire });
  metroRequire(WORKLETS_ENTRY);
};

/**
 * Makes this process the app's main runtime. Workers are contexts that hold
 * only the language's own globals; `onWorker` sees each before its first task.
 */
export const loadBundle = (file, onWorker) => {
  const source = readFileSync(file, 'utf8');
  const script = new vm.Script(source);

  const createRuntime = (kind) => {
    const context = vm.createContext({
      __RUNTIME_KIND: kind,
      __DEV__: false,
      _WORKLET: true,
      __workletsModuleProxy: native,
      _scheduleTimeoutCallback: () => {},
      __nativeRequestAnimationFrame: () => {},
      HermesInternal: {},
      performance,
    });
    const runtime = vm.runInContext('globalThis.global = globalThis', context);
    enter(runtime, () => script.runInContext(context));
    return runtime;
  };

  const native = {
    ...SERIALIZERS,
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag: () => {},
    runOnUISync: (worklet) => worklet.unpack(createRuntime(UI))(),
    createWorkletRuntime(_name, initializer) {
      const runtime = createRuntime(WORKER);
      initializer.unpack(runtime)();
      onWorker(runtime);
      return runtime;
    },
    scheduleOnRuntime: (runtime, worklet) =>
      setImmediate(() => {
        thread = runtime;
        worklet.unpack(runtime)();
        thread = null;
      }),
    handlePromise({ owned }, value) {
      // The call's worklet holds `resolve`, and so the promise and its value.
      retained.push(value.unpack(globalThis));
      owned(retained.at(-1));
    },
  };

  globalThis.__workletsModuleProxy = native;
  enter(globalThis, () => script.runInThisContext());

  /** What the app's module exports under this name. */
  return (name) => {
    const module = source
      .split('\n')
      .find((line) => line.includes(`Object.defineProperty(e,"${name}"`));
    const [, id] = module.match(/\},(\d+),\[[-\d,]*\]\);$/);
    return globalThis.__r(Number(id))[name];
  };
};
