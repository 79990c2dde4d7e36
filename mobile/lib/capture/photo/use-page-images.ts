import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/lib/contexts/services-context";
import { useAccount } from "@/lib/store/use-account";

type PageImages = {
  saveImage: (fileName: string, sourceUri: string) => Promise<void>;
  getImageUri: (fileName: string) => Promise<string | null>;
  deleteImage: (fileName: string) => void;
};

/** The images of a capture in progress, kept out of the cache so that they survive a restart. */
export function usePageImages(): PageImages {
  const { photoStore } = useServices();
  const userId = useAccount().account.id;
  return {
    saveImage: (fileName, sourceUri) => photoStore.savePhoto(userId, fileName, sourceUri),
    getImageUri: (fileName) => photoStore.getPhotoUri(userId, fileName),
    // A file that cannot be deleted now is removed at sign-out.
    deleteImage: (fileName) => void photoStore.deletePhoto(userId, fileName).catch(() => undefined),
  };
}

export function usePageImageUri(fileName: string): string | null {
  const { getImageUri } = usePageImages();
  const { data } = useQuery({
    queryKey: ["page-image", fileName],
    queryFn: () => getImageUri(fileName),
    staleTime: Infinity,
  });
  return data ?? null;
}
