import {useMemo} from 'react';

import {noteAndDraft} from '../../data/store/notes';
import {say} from '../../logic/localization';
import {OnceRead} from '../shared/OnceRead';
import {Page} from '../shared/Page';
import {NoteEditor} from './NoteEditor';

export function NotePage({navigation, route}) {
  const {number} = route.params;
  const records = useMemo(() => noteAndDraft(number), [number]);
  // A blank editor over a note that could not be read would overwrite it unseen.
  return (
    <Page
      hasKeyboard
      isNoticeOnTop
      onBack={navigation.goBack}
      title={say('note.title', {number})}>
      <OnceRead records={records}>
        <NoteEditor navigation={navigation} number={number} />
      </OnceRead>
    </Page>
  );
}
