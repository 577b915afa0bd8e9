/** An observable boolean. */
export interface Toggle {
  isOn: () => boolean;
  setOn: (isOn: boolean) => void;
  /** Returns the function that removes the listener. */
  subscribe: (listener: (isOn: boolean) => void) => () => void;
}

export function createToggle(isInitiallyOn: boolean): Toggle {
  const listeners = new Set<(isOn: boolean) => void>();
  let isOn = isInitiallyOn;
  return {
    isOn: () => isOn,
    setOn: (value): void => {
      isOn = value;
      for (const listener of [...listeners]) {
        listener(value);
      }
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
