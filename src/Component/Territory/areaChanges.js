import differenceBy from 'lodash/differenceBy.js';
import keyBy from 'lodash/keyBy.js';
import pickBy from 'lodash/pickBy.js';

// What an admin did to the areas of a territory, between opening its form and saving it.
export function areaChanges(opened, saved) {
  const before = keyBy(opened, 'id');
  const placeOf = area =>
    area.id ? opened.indexOf(before[area.id]) : opened.length;
  const reorder = saved.some(
    (area, index) => index > 0 && placeOf(area) < placeOf(saved[index - 1]),
  );
  const routeAreas = saved
    .map(area =>
      pickBy(
        area,
        (value, key) => key === 'id' || value !== before[area.id]?.[key],
      ),
    )
    .filter(area => reorder || Object.keys(area).some(key => key !== 'id'));
  const removedAreaIds = differenceBy(opened, saved, 'id').map(area => area.id);
  return { routeAreas, reorder, removedAreaIds };
}
