import path from 'node:path';

import { ScriptError } from '../script';

/** Throws if a bundle with these source files is not fit to release. */
export function checkReleaseContents(root: string, sources: string[]): void {
  const strays = sources
    .map(source => path.relative(root, path.resolve(root, source)))
    .filter(file => /^(dev|test)[\\/]/.test(file));
  if (strays.length > 0) {
    throw new ScriptError(
      `A release bundle holds files from dev/ or test/:\n  ${strays.join('\n  ')}`,
    );
  }
  // A list in some other form would pass whatever the bundle holds.
  if (!sources.includes(path.join(root, 'index.js'))) {
    throw new ScriptError('The source map does not list index.js.');
  }
}
