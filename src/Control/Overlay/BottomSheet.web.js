// The phone's sheet would bring Reanimated into the browser's first load: 113 kB, taking it past 500 kB.
// Being one component, a docked dialog also keeps what was typed in it when a tablet is turned.
export { default } from './Dialog';
