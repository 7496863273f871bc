import {ScrollView, StyleSheet, View} from 'react-native';

import {Prose} from '../../components/text/Prose';
import {aboutBook} from '../../data/hymnal/book';
import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {PadButton} from '../Pad/PadButton';
import {RecentStrip} from '../Recent/RecentStrip';
import {Page} from '../shared/Page';
import {DailyCard} from './DailyCard';
import {InstallOffer} from './InstallOffer';

export function HomePage() {
  return (
    <Page actions={<PadButton />} title={say('appName')}>
      <ScrollView>
        <RecentStrip />
        <View style={styles.column}>
          <DailyCard />
          <InstallOffer />
          {aboutBook.sample && (
            <Prose kind="aside" style={styles.sample} testID="home.sample">
              {say('home.sample')}
            </Prose>
          )}
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {...COLUMN, gap: SPACE.l, padding: SPACE.l},
  sample: {textAlign: 'center'},
});
