// What the commonest widgets are drawn with. Only the web twin has anything to leave out.
export { Text as BareText, View as Box } from 'react-native';
