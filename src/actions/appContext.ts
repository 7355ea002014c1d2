import type { Services } from "@/src/services/services";
import { type CastStore, createCastStore } from "@/src/storage/castStore";
import { type Database, openDatabase } from "@/src/storage/database";
import { createTaskStore, type TaskStore } from "@/src/storage/taskStore";
import { createToastStore, type ToastStore } from "@/src/storage/toastStore";

/** The first parameter of every action. */
export type AppContext = {
  services: Services;
  database: Database;
  cast: CastStore;
  tasks: TaskStore;
  toasts: ToastStore;
};

export const createAppContext = async (
  services: Services,
): Promise<AppContext> => ({
  services,
  database: await openDatabase(services),
  cast: createCastStore(),
  tasks: createTaskStore(),
  toasts: createToastStore(),
});
