import {useFocusEffect} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {getHymn} from '../../data/hymnal/book';
import {hymnSlid} from '../../data/store/history';
import {holdScreenAwake} from '../../device/screenAwake';
import {themed} from '../../styles/theme';
import {Page} from '../Page';
import {HymnToolbar} from './HymnToolbar';
import {Lyrics} from './Lyrics';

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

  return (
    <Page
      footer={<HymnToolbar hymn={hymn} />}
      number={number}
      onBack={navigation.goBack}
      style={useStyles().page}
      testID="hymn.header"
      title={hymn.title}>
      <Lyrics hymn={hymn} resumedStanza={stanza} />
    </Page>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({page: {backgroundColor: palette.card}}),
);
