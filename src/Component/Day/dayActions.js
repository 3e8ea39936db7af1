// The day's actions on Home. Their controller loads lazily, since its record schemas would slow the start.
const onDemand =
  name =>
  (...args) =>
  async dispatch => {
    const controller = await import('../../Controller/DayController.js');
    return dispatch(controller[name](...args));
  };

export const changePlannedCalls = onDemand('changePlannedCalls');
export const pickAreas = onDemand('pickAreas');
export const requestUnlock = onDemand('requestUnlock');
export const settleAsNotWorked = onDemand('settleAsNotWorked');
