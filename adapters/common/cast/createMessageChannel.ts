/** The largest message that every WebRTC implementation accepts. */
const FRAME_BYTES = 16 * 1024;
const PAYLOAD_BYTES = FRAME_BYTES - 1;

/** The values of a frame's first byte. */
const CONTINUATION_FRAME = 0;
const FINAL_FRAME = 1;

/** Ordered messages of any size over a data channel. */
export type MessageChannel = {
  /** Does nothing once the channel has closed. */
  sendMessage(bytes: Uint8Array): void;
  /** A message longer than `maxBytes` is a protocol error. */
  receiveMessages(
    maxBytes: number,
    onMessage: (bytes: Uint8Array) => void,
  ): void;
};

const joinPayloads = (payloads: Uint8Array[], length: number): Uint8Array => {
  const message = new Uint8Array(length);
  let offset = 0;
  for (const payload of payloads) {
    message.set(payload, offset);
    offset += payload.length;
  }
  return message;
};

/** `onFailure` is called on a protocol error and when the send buffer overflows. */
export const createMessageChannel = (
  dataChannel: RTCDataChannel,
  onFailure: () => void,
): MessageChannel => {
  dataChannel.binaryType = "arraybuffer";

  const sendFrames = (bytes: Uint8Array): void => {
    for (let offset = 0; offset <= bytes.length; offset += PAYLOAD_BYTES) {
      const payload = bytes.subarray(offset, offset + PAYLOAD_BYTES);
      const frame = new Uint8Array(1 + payload.length);
      frame[0] =
        payload.length < PAYLOAD_BYTES ? FINAL_FRAME : CONTINUATION_FRAME;
      frame.set(payload, 1);
      dataChannel.send(frame);
    }
  };

  return {
    sendMessage(bytes) {
      if (dataChannel.readyState !== "open") return;
      try {
        sendFrames(bytes);
      } catch {
        onFailure();
      }
    },
    receiveMessages(maxBytes, onMessage) {
      let payloads: Uint8Array[] = [];
      let length = 0;
      dataChannel.addEventListener("message", ({ data }) => {
        if (typeof data === "string") return onFailure();
        const frame = new Uint8Array(data);
        const isFinal = frame[0] === FINAL_FRAME;
        length += frame.length - 1;
        if (length > maxBytes || (!isFinal && frame.length !== FRAME_BYTES))
          return onFailure();
        payloads.push(frame.subarray(1));
        if (!isFinal) return;
        const message = joinPayloads(payloads, length);
        payloads = [];
        length = 0;
        onMessage(message);
      });
    },
  };
};
