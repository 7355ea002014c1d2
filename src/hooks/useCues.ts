import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { showError } from "@/src/actions/toasts";
import type { Cue } from "@/src/data/cue";

import { useAppContext } from "./useAppContext";

/** Loads the cues of a track or generation job. Returns null while loading and when `ownerId` is null. */
export const useCues = (ownerId: string | null): Cue[] | null => {
  const context = useAppContext();
  const version = useStore(
    context.database.cueVersions,
    (versions) => ownerId && versions[ownerId],
  );
  const [loaded, setLoaded] = useState<{ ownerId: string; cues: Cue[] } | null>(
    null,
  );

  useEffect(() => {
    if (ownerId === null) return;
    // Loads resolve in request order, so the last result is always the current one.
    context.database.loadCues(ownerId).then(
      (cues) => setLoaded({ ownerId, cues }),
      (error: unknown) => {
        setLoaded({ ownerId, cues: [] });
        showError(context, error);
      },
    );
  }, [context, ownerId, version]);

  return loaded?.ownerId === ownerId ? loaded.cues : null;
};
