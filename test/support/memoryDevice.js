/** A phone's databases and files, and a company's PhotoStore, in memory. */

export function memoryStorage() {
  const databases = {};
  return {
    /** By name, a map of each database's keys to their strings. */
    databases,
    open(name) {
      const rows = (databases[name] ??= new Map());
      return {
        getAllKeys: async () => [...rows.keys()].sort(),
        getMany: async keys =>
          Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
        setMany: async entries =>
          Object.entries(entries).forEach(entry => rows.set(...entry)),
        removeMany: async keys => keys.forEach(key => rows.delete(key)),
      };
    },
  };
}

const CACHE = 'file:///cache/';

export function memoryFiles() {
  const contents = new Map();
  let installs = 0;
  let temporaries = 0;
  const documents = () => `file:///install-${installs}/documents/`;
  const under = prefix =>
    [...contents.keys()]
      .filter(uri => uri.startsWith(prefix))
      .map(uri => uri.slice(prefix.length));

  function read(uri) {
    if (!contents.has(uri)) throw new Error(`No such file: ${uri}`);
    return contents.get(uri);
  }

  function move(from, to) {
    contents.set(to, read(from));
    contents.delete(from);
  }

  function cache(bytes) {
    const uri = `${CACHE}${++temporaries}.jpg`;
    contents.set(uri, bytes);
    return uri;
  }

  return {
    read,
    /** Writes a temporary file, as a camera does, and returns its URI. */
    cache,
    /** The paths of the files in the documents folder. */
    kept: () => under(documents()),
    lose: path => contents.delete(documents() + path),
    wipeCache: () =>
      under(CACHE).forEach(name => contents.delete(CACHE + name)),
    /** What an app update does on iOS. */
    moveDocuments() {
      const old = documents();
      installs += 1;
      under(old).forEach(path => move(old + path, documents() + path));
    },
    resizeImage: async uri => ({
      uri: cache(read(uri)),
      width: 1600,
      height: 1200,
    }),
    photoFiles: {
      keep: async (uri, folder, name) =>
        move(uri, `${documents()}${folder}/${name}`),
      async uriOf(folder, name) {
        const uri = `${documents()}${folder}/${name}`;
        return contents.has(uri) ? uri : null;
      },
      list: async folder => under(`${documents()}${folder}/`),
      async remove(folder, name) {
        contents.delete(`${documents()}${folder}/${name}`);
      },
    },
  };
}

/** Copies a phone's files into `media`, a map of photo ids to bytes. */
export const memoryPhotoStore = (media, files) => ({
  async put(photoId, localUri) {
    media.set(photoId, files.read(localUri));
    return `memory://photos/${photoId}`;
  },
  get: async photoId =>
    media.has(photoId) ? `memory://photos/${photoId}` : null,
});
