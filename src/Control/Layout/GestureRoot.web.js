// The navigators use no gesture handler in a browser. It would add 99 kB to the first load, taking it past 500 kB.
export { Fragment as default } from 'react';
