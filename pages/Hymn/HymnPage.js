import {useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';

import {ControlPanel} from '../../components/bars/ControlPanel';
import {ControlRow} from '../../components/bars/ControlRow';
import {ActionButton} from '../../components/buttons/ActionButton';
import {canListenTo} from '../../data/audio/cache';
import {getHymn} from '../../data/hymnal/book';
import {say} from '../../logic/localization';
import {themed} from '../../styles/theme';
import {useIsScreenLow} from '../../styles/useIsScreenLow';
import {Page} from '../shared/Page';
import {HymnHeading} from './HymnHeading';
import {HymnToolbar} from './HymnToolbar';
import {ListenBar} from './ListenBar';
import {Lyrics} from './Lyrics';
import {NotePreview} from './NotePreview';
import {StepBar} from './StepBar';
import {useScreenAwake} from './useScreenAwake';

/** Its params are `number`, the `stanza` at which it resumes, and its `list`. */
export function HymnPage({navigation, route}) {
  const styles = useStyles();
  const {number, stanza, list} = route.params;
  const hymn = useMemo(() => getHymn(number), [number]);
  const lyrics = useRef();
  const isLow = useIsScreenLow();
  useScreenAwake();
  const editNote = () => navigation.navigate('note', {number});

  const controls = (
    <ControlPanel isAtSide={isLow}>
      {stanza > 1 && (
        <ControlRow>
          <ActionButton
            kind="quiet"
            label={say('recent.backToStart')}
            onPress={() => lyrics.current.goToTop()}
            style={styles.backToStart}
            testID="hymn.backToStart"
          />
        </ControlRow>
      )}
      {canListenTo(hymn) && <ListenBar hymn={hymn} key={number} />}
      {list && <StepBar isAtSide={isLow} list={list} number={number} />}
      <HymnToolbar hymn={hymn} isAtSide={isLow} onEditNote={editNote} />
    </ControlPanel>
  );

  return (
    <Page
      footer={controls}
      hasPad
      heading={<HymnHeading hymn={hymn} />}
      isFooterAtSide={isLow}
      onBack={navigation.goBack}
      style={styles.page}>
      <Lyrics
        firstPlace={stanza <= hymn.stanzas.length ? stanza : null}
        hymn={hymn}
        key={number}
        list={list}
        onReachTop={() => stanza && navigation.setParams({stanza: null})}
        ref={lyrics}>
        <NotePreview number={number} onPress={editNote} />
      </Lyrics>
    </Page>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    page: {backgroundColor: palette.card},
    backToStart: {flex: 1},
  }),
);
