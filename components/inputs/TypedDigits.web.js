import {useKeys} from './useKeys';

export function TypedDigits({onChange, onGo}) {
  useKeys(
    key => /^(\d|Backspace|Enter)$/.test(key),
    key =>
      key === 'Enter'
        ? onGo()
        : onChange(typed =>
            key === 'Backspace' ? typed.slice(0, -1) : typed + key,
          ),
  );
  return null;
}
