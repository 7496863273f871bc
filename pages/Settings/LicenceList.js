import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {MenuRow} from '../../components/lists/MenuRow';
import {Sheet, SheetBody} from '../../components/popups/Sheet';
import {Prose} from '../../components/text/Prose';
import {loadLicences} from '../../device/licences';
import {say} from '../../logic/localization';
import {CORNER} from '../../styles/metrics';

// Licence files are wrapped for 80 columns, which a phone would wrap again.
const paragraphsOf = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '));

/** A row for each library that the app ships, which opens its licence. */
export function LicenceList() {
  const [notices, setNotices] = useState([]);
  const [shown, setShown] = useState(null);
  useEffect(() => {
    loadLicences().then(setNotices, () => setNotices(null));
  }, []);

  if (!notices) {
    return <Prose kind="error">{say('about.licencesFailed')}</Prose>;
  }
  return (
    <View style={styles.list}>
      {notices.map(notice => (
        <MenuRow
          detail={notice.licence}
          glyph="description"
          key={notice.name}
          label={notice.name}
          onPress={() => setShown(notice)}
          testID={`about.library.${notice.name}`}
        />
      ))}
      {shown && (
        <Sheet
          onClose={() => setShown(null)}
          testID="about.licence"
          title={shown.name}>
          <SheetBody>
            {paragraphsOf(shown.text).map((paragraph, position) => (
              <Prose key={position} lang="en">
                {paragraph}
              </Prose>
            ))}
          </SheetBody>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {borderRadius: CORNER, overflow: 'hidden'},
});
