import { createContext } from 'react';

// What Enter does in the one-line fields of a form.
export default createContext(undefined);
