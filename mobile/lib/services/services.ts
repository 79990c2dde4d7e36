// What the app needs from outside. An entry point builds each service and hands them in.
import type { Plan, RecognitionRequest, RecognitionTask } from "@chiosa/contract";
import type { Api } from "./api";

export type TokenStore = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
};

/** The subset of AsyncStorage that the app uses. `multiSet` and `multiRemove` write in one batch. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

export type TextReader = { readPhoto: (request: RecognitionRequest) => RecognitionTask };

export type PhotoSource = "camera" | "gallery";
export type PickedPhoto = RecognitionRequest["photo"];
export type PhotoPickResult =
  | { status: "picked"; photo: PickedPhoto }
  | { status: "cancelled" }
  | { status: "permission_denied" };

export type PhotoPicker = {
  pickPhoto: (source: PhotoSource, options: { crop: boolean }) => Promise<PhotoPickResult>;
  /** Android may destroy the app while the picker is open. Returns that pick's photo, once. */
  recoverPhoto: () => Promise<PickedPhoto | null>;
};

/** Photos are addressed by relative file name: on iOS the app's directory moves at each update. */
export type PhotoStore = {
  /** Copies the image at `sourceUri` to permanent storage, and deletes all cached photos. */
  savePhoto: (userId: string, fileName: string, sourceUri: string) => Promise<void>;
  getPhotoUri: (userId: string, fileName: string) => Promise<string | null>;
  deletePhoto: (userId: string, fileName: string) => Promise<void>;
  deleteAllPhotos: (userId: string) => Promise<void>;
};

export type FileSharer = {
  /** Renders `html` as an A4 PDF and opens the share sheet. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** `writeContent` appends the file in chunks, so a large export is never whole in memory. */
  shareJson: (
    fileName: string,
    writeContent: (append: (chunk: string) => void) => Promise<void>,
  ) => Promise<void>;
  /** Reads a bundled asset, such as a font to embed in a PDF. */
  readAssetAsBase64: (assetModule: number) => Promise<string>;
};

export type Offer = {
  id: string;
  period: "monthly" | "annual";
  priceCents: number;
  currency: string;
};
export type Entitlement = { plan: Plan; expiresAt: string | null };
export type PurchaseResult =
  { status: "purchased"; receipt: string } | { status: "cancelled" } | { status: "refused" };

export type Billing = {
  getOffers: () => Promise<Offer[]>;
  purchase: (offerId: string) => Promise<PurchaseResult>;
  /** The receipt of the active subscription, or null when there is none. */
  restore: () => Promise<string | null>;
  getEntitlement: () => Promise<Entitlement>;
};

export type Services = {
  /** A client is bound to one token, so a late request cannot reach another account. */
  createApi: (token: string | null) => Api;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  textReader: TextReader;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  fileSharer: FileSharer;
  /** For what the system draws: scroll bars, text menus, the picker and the share sheet. */
  setNativeColorScheme: (colorScheme: "light" | "dark" | "unspecified") => void;
  /** Null when the build has no store billing. */
  billing: Billing | null;
};
