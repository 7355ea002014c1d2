import { cp } from "node:fs/promises";
import path from "node:path";

import type { AssetBuilder } from "../buildAssets";

/** The bundled ffmpeg worker loads its WebAssembly module from its own directory. */
const copyFfmpegWasm: AssetBuilder = (publicDirectory) =>
  cp(
    require.resolve("@ffmpeg/core/wasm"),
    path.join(publicDirectory, "workers", "ffmpeg-core.wasm"),
  );

export default copyFfmpegWasm;
