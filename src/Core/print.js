export const canPrint = false;

export function print() {
  throw new Error('Open the web app to print.');
}
