import { Asset } from 'expo-asset';
import sound from '../../assets/sounds/chime.wav';

// Even where sound is allowed, it takes a moment to start.
const START_UP_MS = 600;
const GESTURES = ['click', 'keyup'];

function setSessionType(type) {
  if (navigator.audioSession) navigator.audioSession.type = type;
}

/** A browser stays silent until the page is touched. Unlike expo-audio, Web Audio says when it is. */
export function openChime({ onBlockedChange }) {
  // Safari's Web Audio otherwise obeys the mute switch, while saying that it is running.
  setSessionType('playback');
  const audio = new AudioContext();
  let decoded = null;

  const report = () => onBlockedChange(audio.state !== 'running' || !decoded);
  const load = () =>
    fetch(Asset.fromModule(sound).uri)
      .then((reply) => reply.arrayBuffer())
      .then((bytes) => audio.decodeAudioData(bytes))
      .then((buffer) => (decoded = buffer), report);
  const unblock = () => Promise.all([audio.resume(), decoded ?? load()]).then(report, report);

  let startUp;
  const loaded = load().then(() => {
    if (audio.state === 'closed') return;
    startUp = setTimeout(report, START_UP_MS);
    audio.onstatechange = report;
  });
  GESTURES.forEach((gesture) => document.addEventListener(gesture, unblock, true));

  return {
    async play() {
      await loaded;
      if (audio.state !== 'running' || !decoded) return;
      const source = new AudioBufferSourceNode(audio, { buffer: decoded });
      source.connect(audio.destination);
      source.start();
    },
    close() {
      clearTimeout(startUp);
      GESTURES.forEach((gesture) => document.removeEventListener(gesture, unblock, true));
      audio.onstatechange = null;
      audio.close();
      setSessionType('auto');
    },
  };
}
