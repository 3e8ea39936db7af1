// The navigators use no gesture handler in a browser.
export { Fragment as default } from 'react';
