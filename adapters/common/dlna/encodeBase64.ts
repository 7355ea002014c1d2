/** Each byte of a slice occupies one stack slot as an argument. */
const SLICE_BYTES = 8192;

/**
 * react-native-tcp-socket passes data to its native module as Base64. Its own encoder is a JavaScript
 * loop, which on Hermes is too slow for video, so this one uses only built-in functions.
 */
export const encodeBase64 = (bytes: Uint8Array): string => {
  let binaryString = "";
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    const slice = bytes.subarray(offset, offset + SLICE_BYTES);
    binaryString += Reflect.apply(String.fromCharCode, undefined, slice);
  }
  return btoa(binaryString);
};
