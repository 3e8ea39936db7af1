// Every area of the admin's territories, those of `firstId` before the rest.
export const areaOptions = (territories, firstId) =>
  [
    ...territories.filter(({ id }) => id === firstId),
    ...territories.filter(({ id }) => id !== firstId),
  ].flatMap(territory =>
    territory.routeAreas.map(area => ({
      value: area.id,
      territoryId: territory.id,
      label: `${area.name}, ${territory.name}`,
    })),
  );
