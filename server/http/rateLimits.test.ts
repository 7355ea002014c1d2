import { startBackend } from "@/test/support/server/backends";
import { fetchJson } from "@/test/support/server/requests";

/** Sends two requests under a limit of one, and returns the second response. */
const sendTwoRequests = async (
  proxyCount: number,
  firstForwardedFor: string,
  secondForwardedFor: string,
) => {
  const backend = await startBackend({
    settings: {
      REQUESTS_PER_MINUTE: "1",
      TRUSTED_PROXY_COUNT: String(proxyCount),
    },
  });
  const sendRequest = (forwardedFor: string) =>
    fetchJson(`${backend.url}/practice/fixture_coffee/tracks`, {
      headers: { "X-Forwarded-For": forwardedFor },
    });
  await sendRequest(firstForwardedFor);
  return sendRequest(secondForwardedFor);
};

test.each([
  [
    "ignores X-Forwarded-For without a trusted proxy",
    0,
    "192.0.2.1",
    "192.0.2.2",
    429,
  ],
  [
    "separates clients behind a trusted proxy",
    1,
    "192.0.2.1",
    "192.0.2.2",
    200,
  ],
  [
    "ignores addresses that the client prepends",
    1,
    "192.0.2.1",
    "192.0.2.2, 192.0.2.1",
    429,
  ],
  [
    "treats an IPv4-mapped address as IPv4",
    1,
    "192.0.2.1",
    "::ffff:192.0.2.1",
    429,
  ],
  ["groups the addresses of an IPv6 /64", 1, "2001:db8::1", "2001:db8::2", 429],
  [
    "separates two IPv6 /64 networks",
    1,
    "2001:db8:0:1::1",
    "2001:db8:0:2::1",
    200,
  ],
])(
  "%s",
  async (_name, proxyCount, firstAddress, secondAddress, expectedStatus) => {
    const { status } = await sendTwoRequests(
      proxyCount,
      firstAddress,
      secondAddress,
    );

    expect(status).toBe(expectedStatus);
  },
);

test("sends Retry-After with a refusal", async () => {
  const { headers } = await sendTwoRequests(1, "192.0.2.1", "192.0.2.1");

  expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0);
});
