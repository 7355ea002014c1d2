import { useEffect, useState } from "react";

import type { CastConnection } from "@/src/services/caster";

/** Returns `isSilent` of the TV's latest status. */
export const useIsTvSilent = (connection: CastConnection): boolean => {
  const [isSilent, setIsSilent] = useState(false);

  useEffect(
    () =>
      connection.addListener((event) => {
        if (event.type === "status")
          setIsSilent(event.status.isSilent ?? false);
      }),
    [connection],
  );

  return isSilent;
};
