import { createContext } from 'react';

// The room that a list leaves below its last row for the floating pill and the home bar.
export default createContext(0);
