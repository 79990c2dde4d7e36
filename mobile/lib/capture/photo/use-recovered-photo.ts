import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/lib/contexts/services-context";
import type { PickedPhoto } from "@/lib/services/services";

const QUERY_KEY = ["recovered-photo"];

/** The photo that was being taken when Android destroyed the app, until `clearPhoto` is called. */
export function useRecoveredPhoto(): [photo: PickedPhoto | null, clearPhoto: () => void] {
  const { photoPicker } = useServices();
  const queryClient = useQueryClient();
  const { data = null } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => photoPicker.recoverPhoto(),
    placeholderData: null,
    staleTime: Infinity,
  });
  return [data, () => void queryClient.setQueryData(QUERY_KEY, null)];
}
