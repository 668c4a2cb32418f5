import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../../react-native.config';
import { ROOT, ScriptError } from '../script';
import {
  BUILD,
  installed,
  type Platform,
  PLATFORMS,
  reactNative,
  runTool,
} from './tools';

type Manifest = {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
};

type Autolinking = {
  dependencies: Record<
    string,
    { platforms: Partial<Record<Platform, object | null>> }
  >;
};

const manifestIn = (folder: string): Manifest =>
  JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));

const { dependencies: overrides }: Autolinking = appConfig;

/** The dependencies that ship native code, less those left out on purpose. */
const nativeLibraries = (platform: Platform): string[] =>
  Object.keys(manifestIn(ROOT).dependencies).filter(
    name =>
      PLATFORMS.some(folder => existsSync(installed(name, folder))) &&
      overrides[name]?.platforms[platform] !== null,
  );

/** Asks what Gradle and CocoaPods ask, and counts the libraries linked. */
export async function checkAutolinking(platform: Platform): Promise<number> {
  const { dependencies }: Autolinking = JSON.parse(await reactNative('config'));
  const libraries = nativeLibraries(platform);
  const unlinked = libraries.filter(
    name => !dependencies[name]?.platforms[platform],
  );
  if (unlinked.length > 0) {
    throw new ScriptError(
      `Not autolinked on ${platform}: ${unlinked.join(', ')}`,
    );
  }
  return libraries.length;
}

/** Generates each library's native interface, and counts them. */
export async function checkCodegen(platform: Platform): Promise<number> {
  const specs = nativeLibraries(platform).flatMap(
    name => manifestIn(installed(name)).codegenConfig?.name ?? [],
  );
  const output = path.join(BUILD, 'codegen', platform);
  rmSync(output, { recursive: true, force: true });
  await runTool(
    process.execPath,
    installed('react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${output}`,
    '--forceOutputPath',
  );
  const made = readdirSync(output, { recursive: true, encoding: 'utf8' }).map(
    file => path.parse(file).name,
  );
  const missing = specs.filter(spec => !made.includes(spec));
  if (missing.length > 0) {
    throw new ScriptError(
      `No ${platform} code generated for: ${missing.join(', ')}`,
    );
  }
  return specs.length;
}
