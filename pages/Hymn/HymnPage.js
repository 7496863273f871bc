import {useFocusEffect} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {canListenTo} from '../../data/audio/cache';
import {getHymn} from '../../data/hymnal/book';
import {hymnSlid} from '../../data/store/history';
import {holdScreenAwake} from '../../device/screenAwake';
import {themed} from '../../styles/theme';
import {Page} from '../shared/Page';
import {HymnToolbar} from './HymnToolbar';
import {ListenBar} from './ListenBar';
import {Lyrics} from './Lyrics';
import {NotePreview} from './NotePreview';

/** Tells the Recent strip to keep still while this page slides over it. */
function useSlideReports(navigation) {
  const dispatch = useDispatch();
  useEffect(() => {
    const report = isSliding => () => dispatch(hymnSlid(isSliding));
    const stops = [
      navigation.addListener('transitionStart', report(true)),
      navigation.addListener('transitionEnd', report(false)),
      report(false),
    ];
    return () => stops.forEach(stop => stop());
  }, [dispatch, navigation]);
}

export function HymnPage({navigation, route}) {
  const {number, stanza} = route.params;
  const hymn = useMemo(() => getHymn(number), [number]);
  useSlideReports(navigation);
  useFocusEffect(holdScreenAwake);
  const editNote = () => navigation.navigate('note', {number});

  return (
    <Page
      footer={<HymnToolbar hymn={hymn} onEditNote={editNote} />}
      number={number}
      onBack={navigation.goBack}
      style={useStyles().page}
      testID="hymn.header"
      title={hymn.title}>
      <Lyrics hymn={hymn} resumedStanza={stanza}>
        <NotePreview number={number} onPress={editNote} />
      </Lyrics>
      {canListenTo(hymn) && <ListenBar hymn={hymn} />}
    </Page>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({page: {backgroundColor: palette.card}}),
);
