export const defaultServer = null;

// A phone runs one copy of the app, and never evicts its storage.
export const claimStorage = async () => true;

export const keepStorage = () => {};
