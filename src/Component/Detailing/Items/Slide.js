import {
  useCallback,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState, Image, StyleSheet } from 'react-native';
import PdfView from '../../../Control/Media/PdfView';
import VideoView from '../../../Control/Media/VideoView';
import StageMessage from './StageMessage';

const TICK_MS = 250;
// A video reports its position four times a second; a longer step is a seek.
const LONGEST_STEP_S = 1.5;

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
const isInFront = () => AppState.currentState === 'active';

// Counts only what was seen: a still once it is drawn, a video as it plays, and neither behind another app.
export default function Slide({ asset, uri, onShown }) {
  const inFront = useSyncExternalStore(watchAppState, isInFront);
  const [state, setState] = useState('loading');
  const position = useRef(0);
  const report = useRef();
  report.current = onShown;
  const onShow = state === 'drawn' && inFront;

  const onLoad = useCallback(() => setState('drawn'), []);
  const onError = useCallback(() => setState('failed'), []);
  const onPosition = seconds => {
    const step = seconds - position.current;
    position.current = seconds;
    if (inFront && step > 0 && step < LONGEST_STEP_S) onShown(step);
  };

  useEffect(() => {
    if (!onShow) return undefined;
    const timer = setInterval(() => report.current(TICK_MS / 1000), TICK_MS);
    return () => clearInterval(timer);
  }, [onShow]);

  if (state === 'failed') {
    return (
      <StageMessage
        icon="alert-circle-outline"
        title="This file cannot be shown"
        message="Ask your admin to upload it again."
      />
    );
  }
  if (asset.kind === 'video')
    return <VideoView paused={!inFront} {...{ uri, onPosition, onError }} />;
  if (asset.kind === 'pdf')
    return <PdfView label={asset.name} {...{ uri, onLoad, onError }} />;
  return (
    <Image
      accessible
      aria-label={asset.name}
      source={{ uri }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      {...{ onLoad, onError }}
    />
  );
}
