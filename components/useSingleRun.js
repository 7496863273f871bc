import {useRef} from 'react';

/** Wraps an async action so that a second tap while it runs does nothing. */
export function useSingleRun(action) {
  const isRunning = useRef(false);
  return async (...args) => {
    if (!isRunning.current) {
      isRunning.current = true;
      try {
        await action(...args);
      } finally {
        isRunning.current = false;
      }
    }
  };
}
