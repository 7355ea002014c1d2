export const BACKEND_PORT = 8787;
export const EXPO_PORT = 8081;
