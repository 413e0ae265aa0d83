import isEqual from 'fast-deep-equal';
import {useState} from 'react';

/** Returns the same object for as long as `value` stays deeply equal, so that memos keep theirs. */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(value, stableValue)) {
    return stableValue;
  }
  setStableValue(value);
  return value;
}
