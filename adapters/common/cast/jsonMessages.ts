import type { ZodMiniType } from "zod/mini";

export const encodeMessage = (message: object): Uint8Array =>
  new TextEncoder().encode(JSON.stringify(message));

/** Returns null for an invalid message. Callers ignore it, since it may come from a newer release. */
export const decodeMessage = <Message>(
  bytes: Uint8Array,
  schema: ZodMiniType<Message>,
): Message | null => {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return null;
  }
};
