/** Keeps its items in memory. Reads and writes can be made to be slow or to fail. */
export function fakeStorage() {
  const fake = {
    items: new Map<string, string>(),
    /** Attempts, whatever came of them. */
    reads: 0,
    writes: 0,
    /** Awaited before each read: let it hang or reject. */
    beforeRead: async () => {},
    /** Awaited before each write. */
    beforeWrite: async () => {},
    async getItem(key: string) {
      fake.reads++;
      await fake.beforeRead();
      return fake.items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      fake.writes++;
      await fake.beforeWrite();
      fake.items.set(key, value);
    },
    async removeItem(key: string) {
      fake.items.delete(key);
    },
  };
  return fake;
}
