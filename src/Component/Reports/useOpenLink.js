import { useNavigation } from '@react-navigation/native';

// Opens a {screen, params} on top, so that Back returns to the figure that was asked about.
export function useOpenLink() {
  const navigation = useNavigation();
  return link => link && navigation.push(link.screen, link.params);
}

export const reportLink = (name, params) => ({
  screen: 'Report',
  params: { name, ...params },
});
