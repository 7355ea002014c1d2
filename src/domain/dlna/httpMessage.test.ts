import { createHttpParser } from "./httpMessage";

test.each([
  ["header", "A: b\r\n"],
  ["trailer", "Transfer-Encoding: chunked\r\n\r\n0\r\n"],
])("rejects a %s line of 60,000 tabs", (_name, precedingLines) => {
  const response = `HTTP/1.1 200 OK\r\n${precedingLines}${"\t".repeat(60_000)}\r\n`;
  const parser = createHttpParser("RESPONSE", 100_000);
  expect(() => parser.pushBytes(Buffer.from(response))).toThrow(
    "only whitespace",
  );
});
