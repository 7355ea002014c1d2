import { z } from "zod";

const noticeSchema = z.object({
  name: z.string().min(1),
  /** An SPDX expression. */
  licence: z.string().min(1),
  sourceUrl: z.string(),
  /** Index into `texts`. Many packages share one text. */
  textIndex: z.int().nonnegative(),
});

/** The contents of assets/licences.json. */
export const thirdPartyNoticesSchema = z.object({
  notices: z.array(noticeSchema),
  texts: z.array(z.string().min(1)),
});

export type ThirdPartyNotice = z.infer<typeof noticeSchema>;
export type ThirdPartyNotices = z.infer<typeof thirdPartyNoticesSchema>;
