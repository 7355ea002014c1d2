import isEqual from "lodash/isEqual";

import type { CastPresentation } from "@/src/domain/cast/castPresentation";

import type { AppContext } from "../appContext";
import { showError } from "../toasts";

export type PresentationSource = {
  initialPresentation: CastPresentation;
  loadPresentation(): Promise<CastPresentation>;
};

/** Reports each change, whichever screen made it, until the returned function is called. */
export const followPresentation = (
  context: AppContext,
  { initialPresentation, loadPresentation }: PresentationSource,
  onChange: (presentation: CastPresentation) => void,
): (() => void) => {
  let reportedPresentation = initialPresentation;
  let latestLoad: Promise<CastPresentation> | undefined;

  const reportChange = async (): Promise<void> => {
    const load = loadPresentation();
    latestLoad = load;
    const presentation = await load;
    if (load !== latestLoad || isEqual(presentation, reportedPresentation))
      return;
    reportedPresentation = presentation;
    onChange(presentation);
  };
  const handleUpdate = (): void =>
    void reportChange().catch((error: unknown) => showError(context, error));

  const unsubscribeRecords = context.database.records.subscribe(handleUpdate);
  const unsubscribeCues = context.database.cueVersions.subscribe(handleUpdate);
  handleUpdate();
  return () => {
    latestLoad = undefined;
    unsubscribeRecords();
    unsubscribeCues();
  };
};
