import { createTestContext } from "@/test/support/createTestContext";

import { changeVolume } from "./changeVolume";

const session = { setVolume: jest.fn() };

test("100% shows no warning", async () => {
  const context = await createTestContext();
  await changeVolume(context, session, 1);
  expect(context.toasts.getState().toast).toBeNull();
});

test("the first volume above 100% shows the warning", async () => {
  const context = await createTestContext();
  await changeVolume(context, session, 1.05);
  expect(context.toasts.getState().toast.message).toMatch(/distortion/);
});

test("the warning is not repeated after a restart", async () => {
  const context = await createTestContext();
  await changeVolume(context, session, 1.5);
  const restartedContext = await createTestContext(context.services);
  await changeVolume(restartedContext, session, 2);
  expect(restartedContext.toasts.getState().toast).toBeNull();
});
