import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ControlRow} from '../../components/bars/ControlRow';
import {GlyphButton} from '../../components/buttons/GlyphButton';
import {Tappable} from '../../components/buttons/Tappable';
import {Glyph} from '../../components/text/Glyph';
import {Prose} from '../../components/text/Prose';
import {
  seekAudio,
  selectAudio,
  stopAudio,
  toggleAudio,
} from '../../data/store/audio';
import {say} from '../../logic/localization';
import {SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {useOnLeaving} from './useOnLeaving';

const REPLAY_MS = 10000;

const GLYPHS = {
  idle: 'play-circle-fill',
  loading: 'cancel',
  playing: 'pause-circle-filled',
  paused: 'play-circle-fill',
  error: 'refresh',
};

function Progress({share}) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      aria-label={say('audio.progress')}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={styles.track}
      testID="hymn.progress">
      <View style={[styles.played, {width: `${percent}%`}]} />
    </View>
  );
}

export function ListenBar({hymn}) {
  const styles = useStyles();
  const palette = usePalette();
  const dispatch = useDispatch();
  const {status, problem, positionMs, durationMs} = useSelector(state =>
    selectAudio(state, hymn.number),
  );
  useOnLeaving(useCallback(() => dispatch(stopAudio()), [dispatch]));
  const isUnderWay = status === 'playing' || status === 'paused';

  return (
    <ControlRow>
      <Tappable
        onPress={() => dispatch(toggleAudio(hymn))}
        style={styles.button}
        testID="hymn.listen">
        <Glyph color={palette.accent} name={GLYPHS[status]} size={36} />
        <Prose
          kind={status === 'error' ? 'error' : 'body'}
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          style={styles.label}>
          {say(status === 'error' ? problem : `audio.${status}`)}
        </Prose>
      </Tappable>
      {isUnderWay && (
        <>
          <Progress share={durationMs && positionMs / durationMs} />
          <GlyphButton
            glyph="replay-10"
            isRepeatable
            label={say('audio.replay')}
            onPress={() =>
              dispatch(seekAudio(Math.max(positionMs - REPLAY_MS, 0)))
            }
            testID="hymn.replay"
          />
        </>
      )}
    </ControlRow>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      columnGap: SPACE.s,
      flexDirection: 'row',
      flexShrink: 1,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACE.m,
    },
    label: {flexShrink: 1},
    track: {
      backgroundColor: palette.rule,
      borderRadius: 3,
      flex: 1,
      height: 6,
      overflow: 'hidden',
    },
    played: {backgroundColor: palette.accent, flex: 1},
  }),
);
