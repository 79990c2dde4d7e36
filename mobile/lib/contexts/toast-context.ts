import { createContext } from "react";
import { useRequiredContext } from "./use-required-context";

export type ToastActions = {
  showToast: (message: string) => void;
  /** Shows the Italian message for any thrown value. */
  showError: (error: unknown) => void;
};

export const ToastContext = createContext<ToastActions | null>(null);

export function useToast(): ToastActions {
  return useRequiredContext(ToastContext, "ToastContext");
}
