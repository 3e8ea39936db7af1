import { View } from 'react-native';

export default function Pdf({ trustAllCerts = true, ...props }) {
  if (trustAllCerts) {
    throw new Error('Set trustAllCerts={false}: the default trusts any server');
  }
  return <View testID="pdf" {...props} />;
}
