export const canPrint = true;

export const print = () => window.print();
