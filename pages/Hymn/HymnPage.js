import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {ControlPanel} from '../../components/bars/ControlPanel';
import {canListenTo} from '../../data/audio/cache';
import {getHymn} from '../../data/hymnal/book';
import {themed} from '../../styles/theme';
import {useIsScreenLow} from '../../styles/useIsScreenLow';
import {PadButton} from '../Pad/PadButton';
import {useCoveringRecent} from '../Recent/useSteadyRecent';
import {Page} from '../shared/Page';
import {HymnHeading, WholeTitle} from './HymnHeading';
import {HymnToolbar} from './HymnToolbar';
import {ListenBar} from './ListenBar';
import {Lyrics} from './Lyrics';
import {NotePreview} from './NotePreview';
import {StepBar} from './StepBar';
import {useScreenAwake} from './useScreenAwake';

/**
 * Its params are `number`, its `list`, the `stanza` and `chorus` at which it
 * resumes, and `isInterruption`, which logic/hymnStack.js explains.
 */
export function HymnPage({navigation, route}) {
  const styles = useStyles();
  const {number, list} = route.params;
  const hymn = useMemo(() => getHymn(number), [number]);
  const isLow = useIsScreenLow();
  useScreenAwake();
  useCoveringRecent();
  const editNote = () => navigation.navigate('note', {number});

  const controls = (
    <ControlPanel isAtSide={isLow}>
      {canListenTo(hymn) && <ListenBar hymn={hymn} key={number} />}
      {list && <StepBar isAtSide={isLow} list={list} number={number} />}
      <HymnToolbar hymn={hymn} isAtSide={isLow} onEditNote={editNote} />
    </ControlPanel>
  );

  return (
    <Page
      actions={<PadButton />}
      footer={controls}
      heading={<HymnHeading hymn={hymn} />}
      isFooterAtSide={isLow}
      onBack={navigation.goBack}
      style={styles.page}>
      <Lyrics hymn={hymn} key={number} start={route.params}>
        <WholeTitle title={hymn.title} />
        <NotePreview number={number} onPress={editNote} />
      </Lyrics>
    </Page>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    page: {backgroundColor: palette.card},
  }),
);
