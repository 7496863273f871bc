import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {ActionButton} from '../../components/buttons/ActionButton';
import {isBookSound} from '../../data/hymnal/soundness';
import {say} from '../../logic/localization';
import {DamagedBookPage} from './DamagedBookPage';
import {FaultPage} from './FaultPage';

// Home is drawn before the book's first validation ends, so a damaged book can
// break a page first. Reinstalling erases notes, and must not be advised for a
// fault that it would not mend.
function Fallback({resetErrorBoundary}) {
  const [isSound] = useState(isBookSound);
  const navigation = useContext(NavigationContainerRefContext);
  // If the navigator itself has failed, drawing it again starts at Home.
  const goHome = navigation
    ? () => navigation.reset({routes: [{name: 'tabs'}]})
    : resetErrorBoundary;
  return isSound ? (
    <FaultPage
      message={say('fault.message')}
      testID="fault"
      title={say('fault.title')}>
      <ActionButton
        label={say('fault.home')}
        onPress={goHome}
        testID="fault.home"
      />
    </FaultPage>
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
