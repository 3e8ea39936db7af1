// A phone's app is installed and updated by its store.
export const watchUpdate = () => () => {};

export const hasUpdate = () => false;
export const isUpdating = () => false;

export const applyUpdate = async () => {};

export const installsTo = () => null;
