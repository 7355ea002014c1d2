import { parseCheckpointPickle } from "./parseCheckpointPickle";

test("a pickle that names a global outside the allowlist is rejected", () => {
  const pickle = Buffer.from("cbuiltins\nprint\n)R.");
  expect(() => parseCheckpointPickle(new Uint8Array(pickle))).toThrow(
    '"builtins.print" is not allowed',
  );
});
