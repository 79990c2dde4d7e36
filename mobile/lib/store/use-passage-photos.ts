import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/lib/contexts/services-context";
import { useUserSelector, useUserSession } from "./store-context";

const NO_PHOTOS: string[] = [];

/** The URIs of the passage's photos. Only the device that took them has any. */
export function usePassagePhotos(id: string): string[] {
  const { photoStore } = useServices();
  const { userId } = useUserSession();
  const fileNames = useUserSelector((state) => state.local.photos[id] ?? NO_PHOTOS);
  const { data } = useQuery({
    queryKey: [userId, "photos", fileNames],
    queryFn: async () => {
      const uris = await Promise.all(fileNames.map((name) => photoStore.getPhotoUri(userId, name)));
      return uris.filter((uri) => uri !== null);
    },
    enabled: fileNames.length > 0,
    staleTime: Infinity,
  });
  return data ?? NO_PHOTOS;
}
