// The spreadsheet needs a keyboard and a wide window, which only the web has.
export default () => null;
