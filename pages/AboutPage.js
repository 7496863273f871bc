import {ScrollView, StyleSheet, View} from 'react-native';

import {displayName} from '../app.json';
import {Prose} from '../components/text/Prose';
import {aboutBook, hymnNumbers} from '../data/hymnal/book';
import {say} from '../logic/localization';
import {version} from '../package.json';
import {COLUMN, raisedCard, SPACE} from '../styles/metrics';
import {themed} from '../styles/theme';
import {LicenceList} from './Settings/LicenceList';
import {Page} from './shared/Page';

function Section({title, paragraphs}) {
  return (
    <View style={useStyles().section}>
      <Prose kind="heading">{title}</Prose>
      {paragraphs.filter(Boolean).map(text => (
        <Prose key={text}>{text}</Prose>
      ))}
    </View>
  );
}

export function AboutPage({navigation}) {
  return (
    <Page onBack={navigation.goBack} title={say('about.title')}>
      <ScrollView
        contentContainerStyle={useStyles().column}
        tabIndex={0}
        testID="about">
        <Section
          paragraphs={[
            say('hymnCount', {count: hymnNumbers.length}),
            aboutBook.sample && say('home.sample'),
            aboutBook.credits,
          ]}
          title={aboutBook.title}
        />
        <Section
          paragraphs={[say('about.version', {version})]}
          title={displayName}
        />
        <Section
          paragraphs={[say('about.privacy'), say('about.network')]}
          title={say('about.privacyTitle')}
        />
        <Section
          paragraphs={[
            say('about.font'),
            say('about.icons'),
            say('about.libraries'),
          ]}
          title={say('about.licencesTitle')}
        />
        <LicenceList />
      </ScrollView>
    </Page>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    column: {...COLUMN, gap: SPACE.l, padding: SPACE.l},
    section: {...raisedCard(palette), gap: SPACE.s, padding: SPACE.l},
  }),
);
