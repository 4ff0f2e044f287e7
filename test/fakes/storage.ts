/** Keeps its items in memory. Reads can be made slow, and either side to fail. */
export function fakeStorage() {
  const fake = {
    items: new Map<string, string>(),
    /** Awaited before each read: let it hang or reject. */
    beforeRead: async () => {},
    /** Awaited before each write. */
    beforeWrite: async () => {},
    async getItem(key: string) {
      await fake.beforeRead();
      return fake.items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      await fake.beforeWrite();
      fake.items.set(key, value);
    },
    async removeItem(key: string) {
      fake.items.delete(key);
    },
  };
  return fake;
}
