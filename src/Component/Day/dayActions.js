// The day's actions that Home offers. Their controller builds the record schemas, which a start need not wait for.
const onDemand =
  name =>
  (...args) =>
  async dispatch => {
    const controller = await import('../../Controller/DayController.js');
    return dispatch(controller[name](...args));
  };

export const pickAreas = onDemand('pickAreas');
export const requestUnlock = onDemand('requestUnlock');
export const settleAsNotWorked = onDemand('settleAsNotWorked');
