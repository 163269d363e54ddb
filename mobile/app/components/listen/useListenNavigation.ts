import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useListeningController, useListeningState } from 'app/listening/ListeningProvider';
import { isCancellable } from 'app/listening/listeningState';
import type { ScreenProps } from 'app/navigation/routes';

/** Connects the Listen screen's navigation events to the listening controller, and the reverse. */
export function useListenNavigation({ navigation, route }: ScreenProps<'Listen'>): void {
  const controller = useListeningController();
  const isFinished = useListeningState((state) => state.phase === 'finished');
  const autoStart = route.params?.autoStart;

  useEffect(() => navigation.addListener('blur', controller.handleScreenBlur), [controller, navigation]);

  useEffect(() => {
    if (!autoStart) return;
    navigation.setParams({ autoStart: false });
    controller.acknowledgeOutcome();
    controller.startRecording();
  }, [autoStart, controller, navigation]);

  // An outcome that arrives while another tab is open waits here, instead of switching tabs.
  useFocusEffect(
    useCallback(() => {
      if (isFinished && !autoStart) navigation.navigate('Candidates');
    }, [autoStart, isFinished, navigation]),
  );

  // Android's back button cancels an attempt, where it would otherwise close the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (!isCancellable(controller.store.getState().phase)) return false;
        controller.cancelAttempt();
        return true;
      });
      return () => subscription.remove();
    }, [controller]),
  );
}
