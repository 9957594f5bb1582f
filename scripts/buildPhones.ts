import {readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

import {exportApp} from 'scripts/expo';

const FOLDER = 'dist/phones';
const MAX_BYTECODE_MB = 4.5;
// Ionicons and three weights of Lato.
const FONT_COUNT = 4;
// React Native ships its Hermes compiler for x86-64 only on Linux.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

// With a source map apart, the bytecode holds no debugging data, as in a release build.
exportApp(['ios', 'android'], FOLDER, {}, ['--source-maps', ...(hasCompiler ? [] : ['--no-bytecode'])]);

const {fileMetadata} = JSON.parse(readFileSync(join(FOLDER, 'metadata.json'), 'utf8')) as {fileMetadata: Record<string, {bundle: string; assets: {ext: string}[]}>};

for (const [platform, {bundle, assets}] of Object.entries(fileMetadata)) {
  const megabytes = statSync(join(FOLDER, bundle)).size / 1e6;
  const fonts = assets.filter(asset => asset.ext === 'ttf').length;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of ${hasCompiler ? 'Hermes bytecode' : 'JavaScript'}, ${fonts} fonts`);
  if ((hasCompiler && megabytes > MAX_BYTECODE_MB) || fonts !== FONT_COUNT) {
    console.error(`The budget is ${MAX_BYTECODE_MB} MB and ${FONT_COUNT} fonts.`);
    process.exitCode = 1;
  }
}
