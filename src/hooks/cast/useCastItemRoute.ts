import { useEffect } from "react";

import { useAppContext } from "../useAppContext";
import { useAppNavigation } from "../useAppNavigation";

/**
 * Keeps the focused Player on the item that is being cast. The route changes in the same render as
 * the session, so the replaced item never opens on the phone.
 */
export const useCastItemRoute = (): void => {
  const { cast } = useAppContext();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      cast.subscribe(({ session }) => {
        if (session && navigation.isFocused())
          navigation.setParams({ mediaId: session.mediaId });
      }),
    [cast, navigation],
  );
};
