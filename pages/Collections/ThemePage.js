import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {BottomBar} from '../../components/bars/BottomBar';
import {ActionButton} from '../../components/buttons/ActionButton';
import {useSingleRun} from '../../components/useSingleRun';
import {getThemes} from '../../data/hymnal/book';
import {createCollection} from '../../data/store/collections';
import {noticeShown} from '../../data/store/notice';
import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {HymnList} from '../shared/HymnList';
import {Page} from '../shared/Page';

export function ThemePage({navigation, route}) {
  const dispatch = useDispatch();
  const {id} = route.params;
  const {name, hymnNumbers} = useMemo(
    () => getThemes().find(theme => theme.id === id),
    [id],
  );

  const copy = useSingleRun(async () => {
    const {ok, result} = await dispatch(createCollection(name, hymnNumbers));
    if (ok) {
      if (navigation.isFocused()) {
        navigation.replace('collection', {id: result});
      }
      dispatch(noticeShown({phrase: 'collections.copied'}));
    }
  });

  return (
    <Page
      footer={
        <BottomBar>
          <ActionButton
            label={say('collections.copy')}
            onPress={copy}
            style={styles.copy}
            testID="theme.copy"
          />
        </BottomBar>
      }
      onBack={navigation.goBack}
      testID="theme.header"
      title={name}>
      <HymnList list={`theme:${id}`} listID="theme" numbers={hymnNumbers} />
    </Page>
  );
}

const styles = StyleSheet.create({
  copy: {flex: 1, margin: SPACE.xs},
});
