import { View } from 'react-native';

export default function Video(props) {
  if (typeof props.source?.uri !== 'string') {
    throw new Error('Trying to load empty source');
  }
  return <View testID="video" {...props} />;
}
