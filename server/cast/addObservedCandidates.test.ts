import { addObservedCandidates } from "./addObservedCandidates";

const buildCandidate = (host: string) =>
  `a=candidate:1 1 udp 2113937151 ${host} 50000 typ host\r\n`;
const SDP = `v=0\r\n${buildCandidate("3f2a.local")}`;

test("adds the private address behind an mDNS candidate", () => {
  expect(addObservedCandidates(SDP, "::ffff:192.168.1.20")).toBe(
    SDP + buildCandidate("192.168.1.20"),
  );
});

test.each(["203.0.113.7", "not an address", undefined])(
  "adds nothing for the sender %s",
  (senderAddress) => {
    expect(addObservedCandidates(SDP, senderAddress)).toBe(SDP);
  },
);
