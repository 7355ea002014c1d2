export const isRemoteUri = (uri: string): boolean => /^https?:\/\//i.test(uri);
