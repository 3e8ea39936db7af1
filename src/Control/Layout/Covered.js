import { createContext } from 'react';

// Whether another screen lies over this one.
export default createContext(false);
