import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {BottomBar} from '../../components/bars/BottomBar';
import {ActionButton} from '../../components/buttons/ActionButton';
import {Prose} from '../../components/text/Prose';
import {useSingleRun} from '../../components/useSingleRun';
import {createCollection} from '../../data/store/collections';
import {fixedList} from '../../data/store/lists';
import {noticeShown} from '../../data/store/notice';
import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {HymnList} from '../shared/HymnList';
import {Page} from '../shared/Page';

/** A list that is only read: the theme with an `id`, or the one in an `address`. */
export function ThemePage({navigation, route}) {
  const dispatch = useDispatch();
  const {id, address} = route.params;
  const list = address ? `link:${address}` : `theme:${id}`;
  const {name, hymnNumbers, missing} = useMemo(() => fixedList(list), [list]);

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
            disabled={hymnNumbers.length === 0}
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
      <HymnList
        list={list}
        ListHeaderComponent={
          missing?.length > 0 && (
            <Prose kind="error" style={styles.missing} testID="theme.missing">
              {say('link.missing', {
                count: missing.length,
                numbers: missing.join(', '),
              })}
            </Prose>
          )
        }
        listID="theme"
        numbers={hymnNumbers}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  copy: {flex: 1, margin: SPACE.xs},
  missing: {padding: SPACE.l},
});
