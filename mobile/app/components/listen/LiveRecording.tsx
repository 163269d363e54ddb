import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { HeardBirds } from 'app/components/listen/HeardBirds';
import { SpectrogramStrip } from 'app/components/listen/SpectrogramStrip';
import { useListeningState } from 'app/listening/ListeningProvider';
import { RECORDING_DURATION_SEC } from 'app/listening/listeningState';
import { WINDOW_DURATION_SEC } from 'app/recognition/classifier';

const ROW_COUNT = RECORDING_DURATION_SEC / WINDOW_DURATION_SEC;

/** The recording so far, wrapped into rows like lines of text. */
function LiveSpectrogram(): ReactElement {
  const { t } = useTranslation();
  const rows = useListeningState((state) => state.spectrogramRows);

  return (
    <View accessible role="img" aria-label={t('listen.spectrogram.live')} style={styles.spectrogram}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <SpectrogramStrip
          key={rowIndex}
          uri={rows.at(rowIndex)?.uri}
          filledFraction={rows.at(rowIndex)?.filledFraction}
          caption={t('listen.spectrogram.offset', { seconds: rowIndex * WINDOW_DURATION_SEC })}
          style={styles.row}
        />
      ))}
    </View>
  );
}

export function LiveRecording(): ReactElement {
  return (
    <>
      <LiveSpectrogram />
      <ContentColumn>
        <HeardBirds />
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({
  spectrogram: { flexGrow: 1, gap: 2 },
  row: { flexGrow: 1, minHeight: 32 },
});
