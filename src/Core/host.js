import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const defaultServer = null;

export const connectStorage = createAsyncStorage;

// A phone runs one copy of the app, and never evicts its storage.
export const claimStorage = async () => true;

export const keepStorage = () => {};
