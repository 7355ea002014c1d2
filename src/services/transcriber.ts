/** On-device speech recognition. */
export type Transcriber = object;
