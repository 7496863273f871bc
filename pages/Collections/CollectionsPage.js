import {useMemo, useState} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {GlyphButton} from '../../components/buttons/GlyphButton';
import {MenuRow} from '../../components/lists/MenuRow';
import {NameForm} from '../../components/popups/NameForm';
import {Sheet} from '../../components/popups/Sheet';
import {Prose} from '../../components/text/Prose';
import {getThemes} from '../../data/hymnal/book';
import {
  createCollection,
  selectAreCollectionsLoaded,
  selectCollections,
} from '../../data/store/collections';
import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {Page} from '../shared/Page';

export function CollectionsPage({navigation}) {
  const dispatch = useDispatch();
  const themes = useMemo(getThemes, []);
  const mine = useSelector(selectCollections);
  const isLoaded = useSelector(selectAreCollectionsLoaded);
  const [isNaming, setIsNaming] = useState(false);
  const startNaming = () => setIsNaming(true);
  const stopNaming = () => setIsNaming(false);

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
          style={styles.add}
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
          isLoaded &&
          section.data.length === 0 && (
            <MenuRow
              glyph="add"
              label={say('collections.none')}
              onPress={startNaming}
              testID="collections.first"
            />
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
      {isNaming && (
        <Sheet
          onClose={stopNaming}
          testID="name"
          title={say('collections.new')}>
          <NameForm
            onClose={stopNaming}
            onSubmit={name =>
              dispatch(createCollection(name, [], {quiet: true}))
            }
          />
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  add: {minHeight: 56, minWidth: 56},
  column: {...COLUMN, paddingBottom: SPACE.l},
  heading: {padding: SPACE.l, paddingBottom: SPACE.s},
});
