import { createStore, type StoreApi } from "zustand/vanilla";

export type Toast = {
  message: string;
  severity: "info" | "error";
  /** Replaces the Dismiss button. */
  action?: { label: string; onPress: () => void };
};

/** The transient message on screen. It is not persisted. */
export type ToastStore = StoreApi<{ toast: Toast | null }>;

export const createToastStore = (): ToastStore =>
  createStore<{ toast: Toast | null }>(() => ({ toast: null }));
