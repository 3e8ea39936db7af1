import { createContext } from 'react';

// Whether another screen lies over this one, on the web.
export default createContext(false);
