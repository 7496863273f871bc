// Both hooks give a function that puts `action` off. A call that is still waiting
// runs at that function's `flush()`, and when the component goes.
import {debounce, throttle} from 'es-toolkit/function';
import {useEffect, useRef, useState} from 'react';

function useDelayed(delay, action, ms) {
  const latest = useRef();
  latest.current = action;
  const [delayed] = useState(() =>
    delay((...args) => latest.current(...args), ms, {edges: ['trailing']}),
  );
  useEffect(() => delayed.flush, [delayed]);
  return delayed;
}

/** Runs `action` once its calls have rested for `ms`. */
export const useDebounced = (action, ms) => useDelayed(debounce, action, ms);

/** Runs `action` every `ms`, for as long as it is being called. */
export const useThrottled = (action, ms) => useDelayed(throttle, action, ms);
