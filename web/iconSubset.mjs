import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPHS = `${ICONS}/glyphmaps/MaterialDesignIcons.json`;
const FONT = `${ICONS}/fonts/MaterialDesignIcons.ttf`;

const literalsIn = folder =>
  readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith('.js'))
    .flatMap(
      file =>
        readFileSync(join(folder, file), 'utf8').match(
          /(?<=['"`])[a-z0-9-]+(?=['"`])/g,
        ) ?? [],
    );

// Cuts the 1.3 MB icon font and its glyph map down to the names that appear as string literals.
export default function iconSubset({ folders, cache }) {
  const glyphFile = join(cache, 'icons.json');
  const fontFile = join(cache, 'icons.woff2');
  return {
    name: 'icon-subset',
    config: () => ({
      resolve: { alias: { [GLYPHS]: glyphFile, [FONT]: fontFile } },
    }),
    async buildStart() {
      const literals = new Set(folders.flatMap(literalsIn));
      const used = Object.entries(require(GLYPHS)).filter(([name]) =>
        literals.has(name),
      );
      const font = await subsetFont(
        readFileSync(require.resolve(FONT)),
        String.fromCodePoint(...used.map(([, code]) => code)),
        { targetFormat: 'woff2' },
      );
      mkdirSync(cache, { recursive: true });
      writeFileSync(glyphFile, JSON.stringify(Object.fromEntries(used)));
      writeFileSync(fontFile, font);
    },
  };
}
