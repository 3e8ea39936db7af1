export const userOption = ({ id, name, email }) => ({
  value: id,
  label: name,
  detail: email,
});

export const managerOptions = (users, user) =>
  users
    .filter(
      other =>
        other.role !== 'rep' &&
        other.id !== user.id &&
        (other.active || other.id === user.managerId),
    )
    .map(userOption);

export const territoryOptions = (territories, users) =>
  territories.map(({ id, name }) => ({
    value: id,
    label: name,
    detail:
      users
        .filter(user => user.active && user.territoryIds.includes(id))
        .map(user => user.name)
        .join(', ') || 'Vacant',
  }));
