// What the commonest widgets are drawn with. Only the web twin has anything to leave out.
import { KeyboardAvoidingView } from 'react-native';

export { Text as BareText, View as Box } from 'react-native';

export const AboveKeyboard = props => (
  <KeyboardAvoidingView behavior="padding" {...props} />
);
