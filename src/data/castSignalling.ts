import { z } from "zod";

/** The alphabet that RFC 8628 suggests for codes: it spells no words and needs no digit keypad. */
export const PAIRING_CODE_ALPHABET = "BCDFGHJKLMNPQRSTVWXZ";
export const PAIRING_CODE_LENGTH = 6;

export const pairingCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, "").toUpperCase())
  .regex(
    new RegExp(`^[A-Z]{${PAIRING_CODE_LENGTH}}$`),
    "Enter the six letters shown on your TV",
  );

/** A WebRTC offer or answer that includes all of its ICE candidates. */
export const sessionDescriptionSchema = z
  .string()
  .max(16_000)
  .regex(/^v=0[\x20-\x7E\r\n]*$/);

const receiverNameSchema = z.string().min(1).max(60);

export const pairingRequestSchema = z.object({
  code: pairingCodeSchema,
  offer: sessionDescriptionSchema,
});

export const pairingResponseSchema = z.object({
  name: receiverNameSchema,
  answer: sessionDescriptionSchema,
});

export const receiverListSchema = z.array(
  z.object({ id: z.string(), name: receiverNameSchema }),
);

export type PairingRequest = z.infer<typeof pairingRequestSchema>;
export type PairingResponse = z.infer<typeof pairingResponseSchema>;
export type ReceiverList = z.infer<typeof receiverListSchema>;
