import type { Services } from "@/src/services/services";
import { type Database, openDatabase } from "@/src/storage/database";
import { createTaskStore, type TaskStore } from "@/src/storage/taskStore";
import { createToastStore, type ToastStore } from "@/src/storage/toastStore";

/** The first parameter of every action. */
export type AppContext = {
  services: Services;
  database: Database;
  tasks: TaskStore;
  toasts: ToastStore;
};

export const createAppContext = async (
  services: Services,
): Promise<AppContext> => ({
  services,
  database: await openDatabase(services),
  tasks: createTaskStore(),
  toasts: createToastStore(),
});
