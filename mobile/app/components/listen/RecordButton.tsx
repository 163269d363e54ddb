import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { useListeningController, useListeningState } from 'app/listening/ListeningProvider';
import { RECORDING_DURATION_SEC, type ListeningPhase } from 'app/listening/listeningState';
import { usePalette } from 'app/theme/useTheme';

const RING_THICKNESS = 5;
const RING_GAP = 5;

const APPEARANCES = {
  start: { color: 'success', icon: 'microphone', labelKey: 'listen.start' },
  stop: { color: 'danger', icon: 'stop', labelKey: 'listen.stop' },
  busy: { color: 'accent', icon: null, labelKey: 'listen.announcement.analyzing' },
  retry: { color: 'accent', icon: 'refresh', labelKey: 'listen.retryAnalysis' },
} as const;

const MODES: Readonly<Record<ListeningPhase, keyof typeof APPEARANCES>> = {
  idle: 'start',
  requestingPermission: 'start',
  pickingFile: 'start',
  recording: 'stop',
  analyzing: 'busy',
  finished: 'busy',
  analysisFailed: 'retry',
};

/** Shows the recorded part of the 12 seconds, or the analyzed part of an imported clip. */
function ProgressRing({ size, color }: { readonly size: number; readonly color: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const progress = useListeningState((state) =>
    state.clipName === null ? state.recordedSec / RECORDING_DURATION_SEC : state.analyzedFraction,
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('listen.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        // Its animation runs on the JavaScript thread, which signal processing needs.
        animated={false}
        progress={progress}
        size={size}
        thickness={RING_THICKNESS}
        strokeCap={progress > 0 ? 'round' : 'butt'}
        borderWidth={0}
        color={color}
        unfilledColor={palette.fill}
      />
    </View>
  );
}

/** `size` is the outer diameter of the ring. */
export function RecordButton({ size }: { readonly size: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const controller = useListeningController();
  const mode = useListeningState((state) => MODES[state.phase]);
  const { color, icon, labelKey } = APPEARANCES[mode];

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <ProgressRing size={size} color={palette[color]} />
      <Touchable
        label={t(labelKey)}
        aria-busy={mode === 'busy'}
        onPress={mode === 'retry' ? controller.retryAnalysis : controller.toggleRecording}
        style={[styles.button, { borderRadius: size / 2, backgroundColor: palette[color] }]}
      >
        {icon ? (
          <Icon name={icon} size={Math.round(size * 0.38)} color="onSolid" />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={palette.onSolid} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: RING_THICKNESS + RING_GAP },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
