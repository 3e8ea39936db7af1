import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';

// The team that a screen's figures are of. The reports that they open keep it.
export const LinkedTeam = createContext();

// Opens a {screen, params} on top, so that Back returns to the figure that was asked about.
export function useOpenLink() {
  const navigation = useNavigation();
  const teamId = useContext(LinkedTeam);
  return link =>
    link &&
    navigation.push(
      link.screen,
      teamId && link.screen === 'Report'
        ? { teamId, ...link.params }
        : link.params,
    );
}

export const reportLink = (name, params) => ({
  screen: 'Report',
  params: { name, ...params },
});
