/** One database of strings. A call of up to 999 keys is atomic; two are not. */
export type KeyValueStorage = {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
};

export type OpenStorage = (databaseName: string) => KeyValueStorage;
