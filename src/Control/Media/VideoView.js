import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

// Fills its parent and starts by itself. `onPosition` gets the position in seconds as it plays.
export default function VideoView({ uri, paused, onPosition, onError }) {
  return (
    <Video
      source={{ uri }}
      controls
      paused={paused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={250}
      onProgress={({ currentTime }) => onPosition(currentTime)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
