import {useState} from 'react';
import {ScrollView, StyleSheet, Text, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SizeChoice} from '../../components/inputs/SizeChoice';
import {MenuRow} from '../../components/lists/MenuRow';
import {ConfirmSheet} from '../../components/popups/ConfirmSheet';
import {aboutBook} from '../../data/hymnal/book';
import {clearHistory} from '../../data/store/history';
import {changeSettings, selectTextSize} from '../../data/store/settings';
import {shareAsText} from '../../data/store/sharing';
import {NOTIFIES_ONLY_WHILE_OPEN} from '../../device/notifier';
import {WEB_ADDRESS} from '../../device/webAddress';
import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {LYRIC_LINE} from '../../styles/type';
import {BackupRow} from '../shared/BackupRow';
import {Page} from '../shared/Page';
import {NotificationSetting} from './NotificationSetting';
import {OfflineSetting} from './OfflineSetting';
import {RestoreRow} from './RestoreRow';

function TextSizeSetting() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const size = useSelector(selectTextSize);
  return (
    <View>
      <MenuRow glyph="format-size" label={say('settings.textSize')} />
      <View style={styles.sizes}>
        <SizeChoice
          label={say('settings.textSize')}
          onChange={fontSize => dispatch(changeSettings({fontSize}))}
          testID="settings.fontSize"
          value={size}
        />
        <Text style={[LYRIC_LINE[size], styles.sample]}>
          {say('settings.textSample')}
        </Text>
      </View>
    </View>
  );
}

function InviteRow() {
  const dispatch = useDispatch();
  const text = say('invite.text', {
    title: aboutBook.title,
    address: WEB_ADDRESS,
  });
  return (
    <MenuRow
      detail={say('invite.detail')}
      glyph="share"
      label={say('invite.label')}
      onPress={() => dispatch(shareAsText(text))}
      testID="settings.invite"
    />
  );
}

function ClearHistorySetting() {
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <MenuRow
        glyph="history"
        label={say('settings.clearHistory')}
        onPress={() => setIsAsking(true)}
        testID="settings.clearHistory"
      />
      {isAsking && (
        <ConfirmSheet
          confirmLabel={say('actions.clear')}
          message={say('settings.clearHistoryQuestion')}
          onClose={() => setIsAsking(false)}
          onConfirm={() => dispatch(clearHistory())}
          title={say('settings.clearHistory')}
        />
      )}
    </>
  );
}

export function SettingsPage({navigation}) {
  return (
    <Page title={say('tabs.settings')}>
      <ScrollView contentContainerStyle={useStyles().column}>
        {!NOTIFIES_ONLY_WHILE_OPEN && <NotificationSetting />}
        <TextSizeSetting />
        {WEB_ADDRESS && <InviteRow />}
        <OfflineSetting />
        <View>
          <BackupRow testID="settings.backup" />
          <RestoreRow />
        </View>
        {NOTIFIES_ONLY_WHILE_OPEN && <NotificationSetting />}
        <View>
          <ClearHistorySetting />
          <MenuRow
            glyph="info-outline"
            label={say('about.title')}
            leadsOn
            onPress={() => navigation.navigate('about')}
            testID="settings.about"
          />
        </View>
      </ScrollView>
    </Page>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    column: {...COLUMN, gap: SPACE.m, paddingVertical: SPACE.m},
    sizes: {
      backgroundColor: palette.card,
      gap: SPACE.m,
      paddingBottom: SPACE.s,
      paddingHorizontal: SPACE.l,
    },
    sample: {color: palette.ink},
  }),
);
