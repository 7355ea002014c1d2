import type { Page } from "@playwright/test";

/** Records the components that render, through the hook that React provides for its DevTools. */
export const installRenderRecorder = (page: Page) =>
  page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    const renderedComponents: string[] = [];

    const visitFiber = (fiber) => {
      if (fiber.flags & PERFORMED_WORK_FLAG && fiber.type?.name)
        renderedComponents.push(fiber.type.name);
      // A skipped subtree is shared with the previous tree and keeps its earlier flags.
      if (fiber.child === fiber.alternate?.child) return;
      for (let child = fiber.child; child; child = child.sibling)
        visitFiber(child);
    };

    Object.assign(window, {
      renderedComponents,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
      },
    });
  });

/** Returns one name for each render since the previous call. Only the test entry keeps component names. */
export const takeRenderedComponents = (page: Page) =>
  page.evaluate<string[]>("window.renderedComponents.splice(0)");
