// A phone does not print.
export default () => false;
