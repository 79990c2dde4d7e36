import type { Passage } from "@chiosa/contract";
import { beforeEach, expect, test } from "vitest";
import { getSearchIndex } from "@/lib/library/search/search-index";
import { formDraftsSlice } from "@/lib/store/user-slices";
import { generateTestPassage, type TestUser } from "../support/test-user";
import {
  createUser,
  deliverRequest,
  failRequests,
  startSyncedDevice,
  type SyncDevice,
} from "./sync-fixture";

let user: TestUser;
let passage: Passage;
let device: SyncDevice;

beforeEach(async () => {
  user = await createUser();
  passage = await generateTestPassage(user.api);
  device = await startSyncedDevice(user);
  const { store } = device.session;
  store.dispatch(formDraftsSlice.actions.setDraft({ key: `${passage.id}/study`, value: "La" }));
  await device.actions.attachPhotos(passage.id, ["file:///cache/photo.jpg"]);
  await device.actions.updatePassage(passage.id, { title: "Non inviato" });
  await getSearchIndex(device.session).updateDocuments();
});

async function expireSession() {
  device.network.intercept = failRequests("unauthorized");
  await device.synchronize();
  device.network.intercept = deliverRequest;
  await expect.poll(device.getSessionState).toMatchObject({ signOutReason: "expired" });
}

function expectEmptyDevice() {
  const keys = [...device.storage.values.keys()];
  expect(keys.filter((key) => key !== "device/settings")).toEqual(["format-version"]);
  expect(device.photos.size).toBe(0);
  expect(device.keychain.token).toBeNull();
}

test("the app starts signed in from the cached account, without a request", async () => {
  device.network.routeNames = [];
  await device.restart();

  expect(device.getState().account.value?.email).toBe(user.email);
  expect(device.network.routeNames).toEqual([]);
});

test("a 401 clears the token and keeps the library and the outbox", async () => {
  await expireSession();
  expect(device.keychain.token).toBeNull();

  await device.signIn();
  expect(await device.readPassages()).toMatchObject([{ title: "Non inviato" }]);
});

test("another account on the same device sees and sends nothing of the first", async () => {
  await expireSession();
  device.network.routeNames = [];
  await device.signIn(await createUser());
  await device.synchronize();

  expect(JSON.stringify(device.getState())).not.toContain(passage.id);
  expect((await getSearchIndex(device.session).updateDocuments()).size).toBe(0);
  expect(await device.session.repository.readPassage(passage.id)).toBeUndefined();
  expect(device.network.routeNames).not.toContain("updatePassage");
});

test("signing out wipes the device, offline too", async () => {
  device.manager.setConditions({ hasNetwork: false });
  await device.manager.signOut();
  expectEmptyDevice();
});

test("deleting the account wipes the device", async () => {
  await device.manager.deleteAccount();
  expectEmptyDevice();
});

test("a failed account deletion wipes nothing", async () => {
  device.network.intercept = failRequests("offline");

  await expect(device.manager.deleteAccount()).rejects.toMatchObject({ code: "offline" });
  expect(await device.readPassages()).toHaveLength(1);
});

test("an account deleted elsewhere is wiped at the next sync", async () => {
  await user.api.deleteAccount();
  await device.synchronize();

  await expect.poll(device.getSessionState).toMatchObject({ signOutReason: "deleted" });
  expectEmptyDevice();
});

test("a response that arrives after the wipe writes nothing", async () => {
  device.network.intercept = async (routeName, send) => {
    const response = await send();
    if (routeName === "getPassageBatch") await device.manager.signOut();
    return response;
  };
  await device.synchronize();
  await device.session.persistence.flush();

  expectEmptyDevice();
});

test("a photo attached after the wipe is not stored", async () => {
  await device.manager.signOut();

  await expect(device.actions.attachPhotos(passage.id, ["file:///late.jpg"])).rejects.toThrow();
  expectEmptyDevice();
});

test("a wipe interrupted after the records is completed at the next start", async () => {
  const keys = await device.storage.getAllKeys();
  await device.storage.multiRemove(keys.filter((key) => key.startsWith("user/")));
  await device.restart();

  expectEmptyDevice();
});

test("a token that the keychain kept through a reinstall is discarded", async () => {
  device.storage.values.clear();
  await device.restart();

  expect(device.getSessionState().status).toBe("signed_out");
  expect(device.keychain.token).toBeNull();
});

test("deleting a passage leaves no record, draft or photo of it", async () => {
  await device.actions.deletePassage(passage.id);
  await device.synchronize();
  await device.session.persistence.flush();

  expect(JSON.stringify([...device.storage.values])).not.toContain(passage.id);
  expect(device.photos.size).toBe(0);
});
