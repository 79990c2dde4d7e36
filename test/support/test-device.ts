import { randomUUID } from "node:crypto";
import type { Services } from "@/lib/services/services";
import { createQueryClient } from "@/lib/store/query-client";
import { selectEntries } from "@/lib/store/selectors";
import { createSessionManager } from "@/lib/store/session-manager";
import { selectDownloadBatch } from "@/lib/sync/pull-changes";
import { createMemoryStorage } from "./memory-storage";

/** The app's data layer on in-memory storage. It stays in the background, so only a test starts a sync. */
export async function startTestDevice(createApi: Services["createApi"]) {
  const storage = createMemoryStorage();
  const photos = new Map<string, string>();
  const keychain = { token: null as string | null };

  async function startManager() {
    const manager = createSessionManager({
      createApi,
      storage,
      createId: randomUUID,
      queryClient: createQueryClient(),
      tokenStore: {
        getToken: async () => keychain.token,
        setToken: async (token) => void (keychain.token = token),
        clearToken: async () => void (keychain.token = null),
      },
      photoStore: {
        savePhoto: async (userId, fileName, uri) => void photos.set(`${userId}/${fileName}`, uri),
        getPhotoUri: async (userId, fileName) => photos.get(`${userId}/${fileName}`) ?? null,
        deletePhoto: async (userId, fileName) => void photos.delete(`${userId}/${fileName}`),
        deleteAllPhotos: async (userId) =>
          photos.forEach((_, path) => path.startsWith(userId) && photos.delete(path)),
      },
    });
    await manager.open(Promise.resolve({ isForeground: false }));
    return manager;
  }

  const device = {
    storage,
    photos,
    keychain,
    manager: await startManager(),
    get session() {
      return device.manager.getUserSession()!;
    },
    get actions() {
      return device.session.actions;
    },
    getState: () => device.session.store.getState(),
    getSessionState: () => device.manager.deviceStore.getState().session,

    /** Kills the app and starts it again: what has not reached storage yet is lost. */
    async restart() {
      const durableValues = [...storage.values];
      await device.manager.close();
      storage.values.clear();
      durableValues.forEach(([key, value]) => storage.values.set(key, value));
      device.manager = await startManager();
    },

    /** Runs sync cycles until nothing is left to download, or one fails. */
    async synchronize() {
      do await device.session.engine.runCycle();
      while (
        !device.getState().syncStatus.failure &&
        selectDownloadBatch(device.getState()).length
      );
    },

    /** The library as the student sees it, newest first. */
    async readPassages() {
      const ids = selectEntries(device.getState()).map(({ id }) => id);
      const passages = await Promise.all(ids.map(device.session.repository.readPassage));
      return passages.filter((passage) => passage !== undefined);
    },
  };
  return device;
}
