import { useDirectory } from '../../Hooks/useDirectory.js';
import { useUser } from '../../Hooks/useRecords.js';

export const NO_TEAM = 'none';

export function teamName(teamId, directory) {
  if (teamId === NO_TEAM) return 'No manager';
  const manager = directory?.users.find(({ id }) => id === teamId);
  return manager && `${manager.name}’s team`;
}

export function useOwnTeam() {
  const { id, role } = useUser();
  return role === 'manager' ? id : undefined;
}

// Whether there is any team to choose besides the user's own.
export function useHasTeams() {
  const own = useOwnTeam();
  const users = useDirectory().data?.users ?? [];
  return users.some(({ id, wasManager }) => wasManager && id !== own);
}
