import { cp } from "node:fs/promises";
import path from "node:path";

import type { AssetBuilder } from "../buildAssets";

/** The speech workers load whisper.cpp from `wasm/` beside their bundles. */
const copyWhisperWasm: AssetBuilder = (publicDirectory) =>
  cp(
    path.join(
      path.dirname(require.resolve("@fugood/node-whisper-wasm")),
      "wasm",
    ),
    path.join(publicDirectory, "workers", "wasm"),
    { recursive: true },
  );

export default copyWhisperWasm;
