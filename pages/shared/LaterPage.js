import {useEffect, useState} from 'react';
import {ScrollView} from 'react-native';

import {ActionButton} from '../../components/buttons/ActionButton';
import {EmptyState} from '../../components/lists/EmptyState';
import {Busy} from '../../components/text/Busy';
import {say} from '../../logic/localization';
import {Page} from './Page';

/** Stands in for the page that `load` resolves to, which gets the other props. */
export function LaterPage({load, onBack, title, ...props}) {
  const [{Loaded, hasFailed}, setOutcome] = useState({});
  useEffect(() => {
    if (!hasFailed) {
      load().then(
        page => setOutcome({Loaded: page}),
        () => setOutcome({hasFailed: true}),
      );
    }
  }, [hasFailed, load]);

  return Loaded ? (
    <Loaded {...props} />
  ) : (
    <Page onBack={onBack} title={title}>
      {hasFailed ? (
        <ScrollView>
          <EmptyState glyph="cloud-off" message={say('laterScript.failed')}>
            <ActionButton
              label={say('actions.retry')}
              onPress={() => setOutcome({})}
              testID="later.retry"
            />
          </EmptyState>
        </ScrollView>
      ) : (
        <Busy message={say('laterScript.waiting')} testID="later.waiting" />
      )}
    </Page>
  );
}
