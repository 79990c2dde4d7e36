// A browser has no keychain or file system, and AsyncStorage there is localStorage, capped at 5 MB.
import { createStore, del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";
import type { KeyValueStorage, PhotoStore, TokenStore } from "@/lib/services/services";

const TOKEN_KEY = "chiosa-session-token";
// idb-keyval opens a database at its first use, so importing this module on a phone is harmless.
const recordStore = createStore("chiosa-storage", "records");
const photoBlobStore = createStore("chiosa-photos", "records");

export const browserTokenStore: TokenStore = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  clearToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, recordStore)) ?? null,
  setItem: (key, value) => set(key, value, recordStore),
  removeItem: (key) => del(key, recordStore),
  getAllKeys: () => keys<string>(recordStore),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], recordStore);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, recordStore),
  multiRemove: (removedKeys) => delMany([...removedKeys], recordStore),
};

export const browserPhotoStore: PhotoStore = {
  async savePhoto(userId, fileName, sourceUri) {
    const response = await fetch(sourceUri);
    await set(`${userId}/${fileName}`, await response.blob(), photoBlobStore);
  },
  async getPhotoUri(userId, fileName) {
    const blob = await get<Blob>(`${userId}/${fileName}`, photoBlobStore);
    return blob ? URL.createObjectURL(blob) : null;
  },
  deletePhoto: (userId, fileName) => del(`${userId}/${fileName}`, photoBlobStore),
  async deleteAllPhotos(userId) {
    const photoKeys = await keys<string>(photoBlobStore);
    await delMany(
      photoKeys.filter((key) => key.startsWith(`${userId}/`)),
      photoBlobStore,
    );
  },
};
