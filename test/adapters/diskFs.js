import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * The part of react-native-fs that Goline uses, on a real temporary folder and
 * as strict as iOS: nothing is overwritten, and a missing file rejects.
 */
export function createDiskFs() {
  const home = fs.mkdtempSync(join(tmpdir(), 'goline phone '));
  const folder = name => {
    fs.mkdirSync(join(home, name));
    return join(home, name);
  };
  const copy = (from, to) =>
    fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL);
  return {
    DocumentDirectoryPath: folder('Documents'),
    CachesDirectoryPath: folder('Caches'),
    TemporaryDirectoryPath: `/private${folder('tmp')}/`,
    exists: async path => fs.existsSync(path),
    mkdir: jest.fn(async path => fs.mkdirSync(path, { recursive: true })),
    readdir: jest.fn(async path => fs.readdirSync(path)),
    unlink: jest.fn(async path => fs.unlinkSync(path)),
    copyFile: async (from, to) => copy(from, to),
    async moveFile(from, to) {
      copy(from, to);
      fs.unlinkSync(from);
    },
    getFSInfo: jest.fn(async () => ({ freeSpace: 1e9 })),
    disk: {
      write(relativePath) {
        fs.writeFileSync(join(home, relativePath), 'jpeg');
        return join(home, relativePath);
      },
      erase: () => fs.rmSync(home, { recursive: true }),
    },
  };
}
