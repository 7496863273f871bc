import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {isBookSound} from '../../data/hymnal/soundness';
import {DamagedBookPage} from './DamagedBookPage';
import {FaultPage} from './FaultPage';

// Home is drawn before the book's first validation ends, so a damaged book can
// break a page first. Reinstalling erases notes, and must not be advised for a
// fault that it would not mend.
function Fallback({resetErrorBoundary}) {
  const [isSound] = useState(isBookSound);
  return isSound ? (
    <FaultPage onRedraw={resetErrorBoundary} />
  ) : (
    <DamagedBookPage />
  );
}

/**
 * Shows a message in place of children that fail to draw. They get another
 * chance whenever `isFocused` changes.
 */
export const FaultGuard = ({isFocused, children}) => (
  <ErrorBoundary FallbackComponent={Fallback} resetKeys={[isFocused]}>
    {children}
  </ErrorBoundary>
);
