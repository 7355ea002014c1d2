export const isRemoteUri = (uri: string): boolean => /^https?:\/\//i.test(uri);

export const isHttpsUri = (uri: string): boolean => /^https:\/\//i.test(uri);
