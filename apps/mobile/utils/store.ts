import { useSyncExternalStore } from 'react';

/** Observable value for state that services own and components display. */
export interface Store<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
