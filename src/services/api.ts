/** The backend's API. */
export type Api = object;
