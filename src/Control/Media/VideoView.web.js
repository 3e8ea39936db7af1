import { useEffect, useRef } from 'react';
import {
  StyleSheet,
  unstable_createElement as createElement,
} from 'react-native';

export default function VideoView({ uri, paused, onPosition, onError }) {
  const video = useRef(null);
  useEffect(() => {
    if (paused) video.current.pause();
  }, [paused]);

  return createElement('video', {
    ref: video,
    src: uri,
    controls: true,
    controlsList: 'nodownload noplaybackrate',
    autoPlay: true,
    playsInline: true,
    disablePictureInPicture: true,
    onTimeUpdate: ({ target }) => onPosition(target.currentTime),
    onError,
    style: styles.video,
  });
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
