export function createFakeTokenStore() {
  const store = {
    token: null as string | null,
    readToken: async () => store.token,
    async writeToken(token: string) {
      store.token = token;
    },
    async deleteToken() {
      store.token = null;
    },
  };
  return store;
}
