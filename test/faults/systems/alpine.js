// Preloaded into a server. As on Alpine, the add-on that locks files has no build that loads.
const { dlopen } = process;

process.dlopen = (module, file, ...rest) => {
  if (file.includes('fs-native-extensions'))
    throw new Error(`Error loading shared library ${file}`);
  return dlopen(module, file, ...rest);
};
