export const tokenStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const keyValueStorage = {
  ...tokenStorage,
  getAllKeys: async () => Object.keys(localStorage),
};
