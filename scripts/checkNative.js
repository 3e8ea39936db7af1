// The steps of a phone build that need no SDK: the projects' settings, Metro, Hermes and codegen.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { installed, main, node, run } from './lib/run.js';
import { inScratchFolder } from './lib/scratch.js';
import { ensurePackages } from './lib/setUp.js';

const HERMESC = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];

const reactNative = args =>
  node([installed('react-native/cli.js'), ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const megabytes = path => `${(statSync(path).size / 1e6).toFixed(1)} MB`;

async function bundle(platform, folder) {
  const script = join(folder, `${platform}.js`);
  await reactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${join(folder, platform)}`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  assert.deepEqual(
    sources.filter(path => /[\\/]react-(native-web|dom)[\\/]/.test(path)),
    [],
    `Web-only code reached the ${platform} bundle.`,
  );
  console.log(`${platform}: ${sources.length} modules, ${megabytes(script)}`);
  return script;
}

async function compile(platform, script) {
  if (!HERMESC) {
    console.warn(`${platform}: NO BYTECODE, hermesc has no build for this CPU`);
    return;
  }
  const bytecode = `${script}.hbc`;
  await run(installed(`hermes-compiler/hermesc/${HERMESC}`), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecode}`,
    script,
  ]);
  console.log(`${platform}: ${megabytes(bytecode)} of Hermes bytecode`);
}

await main(() =>
  inScratchFolder(async folder => {
    await ensurePackages();
    const { PROJECT_CHECKS } = await import('./lib/nativeProjects.js');
    for (const platform of ['android', 'ios']) {
      PROJECT_CHECKS[platform].forEach(check => check());
      await compile(platform, await bundle(platform, folder));
      await reactNative([
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${join(folder, `codegen-${platform}`)}`,
      ]);
      console.log(`${platform}: native interfaces generated`);
    }
  }),
);
