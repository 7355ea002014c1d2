import { FILE_STORE_CONTRACT } from "@/test/support/fileStoreContract";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createNodeFileStore } from "./createNodeFileStore";

test.each(FILE_STORE_CONTRACT)("$name", async ({ run, expected }) => {
  expect(await run(createNodeFileStore(createTemporaryDirectory()))).toEqual(
    expected,
  );
});
