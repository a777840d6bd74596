import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';

/** Creates a playback that pauses when the component unmounts or its screen loses focus. */
export function usePlayback() {
  const { speechPlayer } = useServices();
  const [playback] = useState(speechPlayer.createPlayback);

  useFocusEffect(useCallback(() => playback.pause, [playback]));

  return playback;
}
