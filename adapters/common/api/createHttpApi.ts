import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import type { Api } from "@/src/services/api";

export const createHttpApi = (_dependencies: AdapterDependencies): Api =>
  ({}) as Api;
