import {useEffect, useState} from 'react';
import {ScrollView} from 'react-native';

import {ActionButton} from '../../components/buttons/ActionButton';
import {EmptyState} from '../../components/lists/EmptyState';
import {Busy} from '../../components/text/Busy';
import {say} from '../../logic/localization';
import {Page} from './Page';

/**
 * Gives a page that stands in for the one that `load` resolves to, until that has
 * come. `titleBarOf(props)` gives its title bar meanwhile.
 */
export function laterPage(load, titleBarOf) {
  let Loaded;
  return function LaterPage(props) {
    const [status, setStatus] = useState(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      if (status === 'loading') {
        load()
          .then(page => (Loaded = page))
          .then(
            () => setStatus('loaded'),
            () => setStatus('failed'),
          );
      }
    }, [status]);

    return status === 'loaded' ? (
      <Loaded {...props} />
    ) : (
      <Page {...titleBarOf(props)}>
        {status === 'loading' ? (
          <Busy message={say('laterScript.waiting')} testID="later.waiting" />
        ) : (
          <ScrollView>
            <EmptyState glyph="cloud-off" message={say('laterScript.failed')}>
              <ActionButton
                label={say('actions.retry')}
                onPress={() => setStatus('loading')}
                testID="later.retry"
              />
            </EmptyState>
          </ScrollView>
        )}
      </Page>
    );
  };
}
