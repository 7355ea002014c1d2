import { randomBytes } from "node:crypto";

import { createMessageChannel } from "./createMessageChannel";

/** A channel that receives what it sends. */
const createLoopback = (maxBytes: number) => {
  let handleFrame;
  const dataChannel = {
    readyState: "open",
    send: jest.fn((frame) => handleFrame({ data: frame.buffer ?? frame })),
    addEventListener: (_type, listener) => (handleFrame = listener),
  };
  const onFailure = jest.fn();
  const messages: Buffer[] = [];
  const channel = createMessageChannel(dataChannel, onFailure);
  channel.receiveMessages(maxBytes, (bytes) =>
    messages.push(Buffer.from(bytes)),
  );
  return { channel, dataChannel, messages, onFailure };
};

test.each([0, 1, 16_382, 16_383, 16_384, 32_766, 100_000])(
  "delivers a message of %i bytes",
  (length) => {
    const { channel, messages } = createLoopback(100_000);
    const message = randomBytes(length);
    channel.sendMessage(message);
    expect(messages.map((received) => received.equals(message))).toEqual([
      true,
    ]);
  },
);

test("fails on a message over the limit", () => {
  const { channel, messages, onFailure } = createLoopback(20_000);
  channel.sendMessage(new Uint8Array(20_001));
  expect(messages).toEqual([]);
  expect(onFailure).toHaveBeenCalled();
});

test.each([
  ["a text frame", "text"],
  ["an empty continuation frame", Uint8Array.of(0)],
])("fails on %s", (_description, frame) => {
  const { dataChannel, onFailure } = createLoopback(100);
  dataChannel.send(frame);
  expect(onFailure).toHaveBeenCalled();
});
