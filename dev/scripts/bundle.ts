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
  runTool,
} from './bundle/tools';
import { ROOT, runScript } from './script';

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
async function bundle(
  entry: string,
  name: string,
  platform: Platform,
): Promise<string> {
  const output = path.join(BUILD, `${name}.${platform}.js`);
  await reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${output}`,
    `--assets-dest=${path.join(BUILD, 'assets', platform)}`,
    `--sourcemap-output=${output}.map`,
  );
  printSize(output);
  return output;
}

async function buildRelease(platform: Platform): Promise<void> {
  const script = await bundle('index.js', 'goline', platform);
  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  checkReleaseContents(ROOT, sources);
  await runTool(
    HERMESC,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodeOf(platform)}`,
    script,
  );
  printSize(bytecodeOf(platform));
}

runScript(async () => {
  mkdirSync(BUILD, { recursive: true });
  PLATFORMS.forEach(platform => rmSync(bytecodeOf(platform), { force: true }));

  for (const platform of PLATFORMS) {
    const linked = await checkAutolinking(platform);
    const generated = await checkCodegen(platform);
    console.log(
      `${platform}: ${linked} libraries autolinked, ${generated} through codegen`,
    );
    await buildRelease(platform);
    await bundle('dev/phone/index.tsx', 'goline-dev', platform);
  }
  console.log('Neither release bundle holds anything from dev/ or test/.');
  return 0;
});
