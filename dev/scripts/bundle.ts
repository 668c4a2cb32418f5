import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { checkAutolinking, checkCodegen } from './bundle/nativeLinks';
import { checkReleaseContents } from './bundle/releaseContents';
import {
  BUILD,
  installed,
  type Platform,
  PLATFORMS,
  reactNative,
  ROOT,
  run,
} from './bundle/tools';

const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = installed(
  'hermes-compiler/hermesc',
  HERMESC_BY_SYSTEM[process.platform] ?? 'linux64-bin/hermesc',
);

const bytecodeOf = (platform: Platform): string =>
  path.join(BUILD, `goline.${platform}.hbc`);

function printSize(file: string): void {
  const megabytes = (statSync(file).size / 1e6).toFixed(2);
  console.log(`${path.relative(ROOT, file).padEnd(30)}${megabytes} MB`);
}

/** Not minified, since the native builds leave that to Hermes too. */
function bundle(entry: string, name: string, platform: Platform): string {
  const output = path.join(BUILD, `${name}.${platform}.js`);
  reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
  );
  printSize(output);
  return output;
}

function buildRelease(platform: Platform): void {
  const script = bundle('index.js', 'goline', platform);
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  checkReleaseContents(ROOT, sources);
  run(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodeOf(platform)}`,
    script,
  ]);
  printSize(bytecodeOf(platform));
}

try {
  mkdirSync(BUILD, { recursive: true });
  PLATFORMS.forEach(platform => rmSync(bytecodeOf(platform), { force: true }));

  console.log(`Autolinking: ${checkAutolinking()} libraries on each platform`);
  console.log(`Codegen: ${checkCodegen()} libraries on each platform`);
  for (const platform of PLATFORMS) {
    buildRelease(platform);
    bundle('dev/phone/index.tsx', 'goline-dev', platform);
  }
  console.log('Neither release bundle holds anything from dev/ or test/.');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
