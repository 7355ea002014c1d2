import { cp } from "node:fs/promises";
import path from "node:path";

import type { AssetBuilder } from "../buildAssets";

const copySqliteWasm: AssetBuilder = (publicDirectory) =>
  cp(
    require.resolve("sql.js/dist/sql-wasm-browser.wasm"),
    path.join(publicDirectory, "workers", "sqlite.wasm"),
  );

export default copySqliteWasm;
