import { createTestContext } from "@/test/support/createTestContext";

import { runTask } from "./runTask";

test("a new stage does not display the progress of the previous one", async () => {
  const context = await createTestContext();

  const task = await runTask(
    context,
    { key: "import", label: "Copying" },
    async ({ onProgress, setLabel }) => {
      onProgress(1);
      setLabel("Checking");
      return context.tasks.getState().import;
    },
  );

  expect(task).toMatchObject({ label: "Checking", progress: null });
});
