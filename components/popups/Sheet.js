import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {say} from '../../logic/localization';
import {COLUMN, CORNER, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {GlyphButton} from '../buttons/GlyphButton';
import {Tappable} from '../buttons/Tappable';
import {TapSurface} from '../buttons/useTapGuard';
import {Prose} from '../text/Prose';
import {registerSheet} from './openSheets';

const IsShownContext = createContext(false);

/**
 * A ref for the field that gets the focus once its sheet has appeared. Android
 * brings no keyboard for one that is focused sooner, as by `autoFocus`.
 */
export function useFocusInSheet() {
  const field = useRef();
  const isShown = useContext(IsShownContext);
  useEffect(() => {
    if (isShown) {
      field.current.focus();
    }
  }, [isShown]);
  return field;
}

/**
 * A popup at the foot of the screen, which shows for as long as it is mounted.
 * Its `footer` stays in view while the rest scrolls.
 */
export function Sheet({title, footer, onClose, testID, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(false);
  const close = useEffectEvent(onClose);
  useEffect(() => registerSheet(() => close()), []);
  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      onShow={() => setIsShown(true)}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      transparent>
      <TapSurface>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Tappable
            role={undefined}
            accessible={false}
            onPress={onClose}
            style={[styles.outside, {minHeight: insets.top + SPACE.xl}]}
            tabIndex={-1}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, {paddingBottom: insets.bottom}]}
            testID={testID}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.header}>
                <Prose kind="heading" style={styles.title}>
                  {title}
                </Prose>
                <GlyphButton
                  glyph="close"
                  label={say('actions.close')}
                  onPress={onClose}
                  testID={`${testID}.close`}
                />
              </View>
              <IsShownContext value={isShown}>{children}</IsShownContext>
            </ScrollView>
            {footer}
          </View>
        </KeyboardAvoidingView>
      </TapSurface>
    </Modal>
  );
}

/** The padded part of a sheet, for what is not a full-width row. */
export function SheetBody({children}) {
  return <View style={useStyles().body}>{children}</View>;
}

export function SheetButtons({style, children}) {
  return <View style={[useStyles().buttons, style]}>{children}</View>;
}

const useStyles = themed(palette =>
  StyleSheet.create({
    scrim: {backgroundColor: palette.scrim, flex: 1},
    // A browser gives this the focus first, and would draw a ring around it.
    outside: {flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0},
    sheet: {
      ...COLUMN,
      backgroundColor: palette.card,
      borderTopLeftRadius: CORNER * 1.5,
      borderTopRightRadius: CORNER * 1.5,
      flexShrink: 1,
      overflow: 'hidden',
    },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      padding: SPACE.s,
      paddingLeft: SPACE.l,
    },
    title: {flex: 1, fontSize: 20},
    body: {gap: SPACE.m, padding: SPACE.l, paddingTop: SPACE.s},
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACE.s,
      justifyContent: 'flex-end',
    },
  }),
);
