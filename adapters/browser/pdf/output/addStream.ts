import type { PDFContext, PDFRef } from "@cantoo/pdf-lib";
import { strToU8, zlibSync } from "fflate";

const addCompressedBytes = (context: PDFContext, bytes: Uint8Array): PDFRef =>
  context.register(context.stream(bytes, { Filter: "FlateDecode" }));

/** For content of about a kilobyte, which takes less time to compress than a CompressionStream takes to start. */
export const addSmallStream = (context: PDFContext, content: string): PDFRef =>
  addCompressedBytes(context, zlibSync(strToU8(content), { level: 1 }));

export const addLargeStream = async (
  context: PDFContext,
  content: string,
): Promise<PDFRef> => {
  const { readable, writable } = new CompressionStream("deflate");
  const writer = writable.getWriter();
  const [buffer] = await Promise.all([
    new Response(readable).arrayBuffer(),
    writer.write(new TextEncoder().encode(content)),
    writer.close(),
  ]);
  return addCompressedBytes(context, new Uint8Array(buffer));
};
