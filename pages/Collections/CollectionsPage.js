import {useMemo, useState} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {GlyphButton} from '../../components/buttons/GlyphButton';
import {MenuRow} from '../../components/lists/MenuRow';
import {NameSheet} from '../../components/popups/NameSheet';
import {Prose} from '../../components/text/Prose';
import {getThemes} from '../../data/hymnal/book';
import {
  COLLECTION_RECORDS,
  createCollection,
  selectCollections,
} from '../../data/store/collections';
import {say} from '../../logic/localization';
import {COLUMN, SPACE, TITLE_BAR_BUTTON} from '../../styles/metrics';
import {OnceRead} from '../shared/OnceRead';
import {Page} from '../shared/Page';

export function CollectionsPage({navigation}) {
  const dispatch = useDispatch();
  const themes = useMemo(getThemes, []);
  const mine = useSelector(selectCollections);
  const [isNaming, setIsNaming] = useState(false);
  const startNaming = () => setIsNaming(true);
  const stopNaming = () => setIsNaming(false);

  async function createAndOpen(name) {
    const outcome = await dispatch(createCollection(name, [], {quiet: true}));
    if (outcome.ok && navigation.isFocused()) {
      navigation.navigate('collection', {id: outcome.result});
    }
    return outcome;
  }

  // Mine come first, so that a book with many themes does not bury them.
  const sections = [
    {key: 'collection', title: 'mine', glyph: 'queue-music', data: mine},
    {key: 'theme', title: 'themes', glyph: 'menu-book', data: themes},
  ].filter(({data}) => data === mine || data.length > 0);

  return (
    <Page
      actions={
        <GlyphButton
          glyph="add"
          label={say('collections.new')}
          onPress={startNaming}
          style={TITLE_BAR_BUTTON}
          testID="collections.new"
        />
      }
      title={say('tabs.collections')}>
      <SectionList
        contentContainerStyle={styles.column}
        initialNumToRender={16}
        renderItem={({item, index, section}) => (
          <MenuRow
            detail={say('hymnCount', {count: item.hymnNumbers.length})}
            glyph={section.glyph}
            label={item.name}
            leadsOn
            onPress={() => navigation.navigate(section.key, {id: item.id})}
            testID={`collections.${section.key}.${index + 1}`}
          />
        )}
        renderSectionFooter={({section}) =>
          section.data.length === 0 && (
            <OnceRead records={COLLECTION_RECORDS}>
              <MenuRow
                glyph="add"
                label={say('collections.none')}
                onPress={startNaming}
                testID="collections.first"
              />
            </OnceRead>
          )
        }
        renderSectionHeader={({section}) => (
          <Prose kind="heading" style={styles.heading}>
            {say(`collections.${section.title}`)}
          </Prose>
        )}
        sections={sections}
        stickySectionHeadersEnabled={false}
      />
      {isNaming && <NameSheet onClose={stopNaming} onSubmit={createAndOpen} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {...COLUMN, paddingBottom: SPACE.l},
  heading: {padding: SPACE.l, paddingBottom: SPACE.s},
});
