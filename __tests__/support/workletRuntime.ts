import {createContext, runInContext} from 'node:vm';
import {Skia} from '@shopify/react-native-skia';

/** The properties that the worklets Babel plugin adds to a function. */
export interface Worklet {
  __initData: {code: string; location: string};
  __closure?: unknown[];
}

const emptyContext = createContext();

function isWorklet(value: object): value is Worklet {
  return '__initData' in value;
}

function copyValue(value: unknown, path: string): unknown {
  if (typeof value === 'function') {
    if (!isWorklet(value)) {
      throw new Error(`${path} captures ${value.name}, which is not a worklet`);
    }
    // A worklet reads its captures from `this.__closure`, and calls itself through `this._recur`.
    const scope = {__closure: copyValue(value.__closure, value.name), _recur: undefined};
    scope._recur = runInContext(value.__initData.code, emptyContext).bind(scope);
    return scope._recur;
  }
  if (Array.isArray(value)) {
    return value.map(element => copyValue(element, path));
  }
  // On a phone, `Skia` and its objects are native, and cross runtimes by reference.
  if (!value || typeof value !== 'object' || value === Skia || '__typename__' in value) {
    return value;
  }
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new Error(`${path} captures an instance of ${value.constructor.name}`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, property]) => [key, copyValue(property, path)]),
  );
}

/**
 * Copies `value` as a phone copies it to a worklet runtime, which Jest and the browser do not do.
 * A worklet is evaluated from its source in an empty context. Any other function throws an error.
 */
export function copyToWorkletRuntime<Value>(value: Value): Value {
  return copyValue(value, 'value') as Value;
}
