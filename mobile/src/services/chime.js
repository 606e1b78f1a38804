import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import sound from '../../assets/sounds/chime.wav';

/** `{ play, close }`. Only a browser blocks sound, so `onBlockedChange` is for the web's twin. */
export function openChime() {
  // A kitchen's tablet must ring with its mute switch on, and over whatever music is playing.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player = createAudioPlayer(sound);
  return {
    play() {
      player.seekTo(0);
      player.play();
    },
    close: () => player.remove(),
  };
}
