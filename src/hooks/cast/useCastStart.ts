import { useMutation } from "@tanstack/react-query";

import {
  replaceCastMedia,
  startCasting,
} from "@/src/actions/cast/startCasting";
import { showError } from "@/src/actions/toasts";
import { ApiRefusalError } from "@/src/domain/apiErrors";
import type { CastTarget } from "@/src/services/caster";

import { useAppContext } from "../useAppContext";
import { useAppNavigation } from "../useAppNavigation";

type CastStart = {
  castTo(target: CastTarget | "connectedTv"): void;
  /** Why the backend refused the last code. Other failures are toasts. */
  codeError: string | null;
  clearCodeError(): void;
};

/** Starts a cast of `mediaId`, then returns to the Player, which has become the remote. */
export const useCastStart = (mediaId: string): CastStart => {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { mutate, error, reset } = useMutation({
    mutationFn: (target: CastTarget | "connectedTv") =>
      target === "connectedTv"
        ? replaceCastMedia(context, { mediaId })
        : startCasting(context, mediaId, target),
    onSuccess() {
      if (navigation.isFocused()) navigation.popTo("Player", { mediaId });
    },
    onError(failure) {
      if (!(failure instanceof ApiRefusalError)) showError(context, failure);
    },
  });
  return {
    castTo: mutate,
    codeError: error instanceof ApiRefusalError ? error.message : null,
    clearCodeError: reset,
  };
};
