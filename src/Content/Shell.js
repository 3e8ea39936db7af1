import { createContext } from 'react';

// What the navigator tells the page frame: the user's menu, and the way to open an entry or go back.
export default createContext({ role: 'guest', menu: [] });
