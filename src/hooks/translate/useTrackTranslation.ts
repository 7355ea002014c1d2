import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showError, showToast } from "@/src/actions/toasts";
import { translateTrack } from "@/src/actions/translate/translateTrack";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { CancellationError } from "@/src/domain/cancellation";
import { getUserMessage, UserFacingError } from "@/src/domain/errors";
import { describeLanguage } from "@/src/domain/text/languages";

import { useAppContext } from "../useAppContext";
import { useAppNavigation } from "../useAppNavigation";

type Variables = { sourceTrack: SubtitleTrack; target: string };

/** The translation outlives the calling screen; its outcome is then reported as a toast. */
export const useTrackTranslation = (): UseMutationResult<
  void,
  Error,
  Variables
> => {
  const context = useAppContext();
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn: ({ sourceTrack, target }) =>
      translateTrack(context, sourceTrack, target),
    onSuccess(_result, { target }) {
      showToast(context, `Translated into ${describeLanguage(target).name}`);
      if (navigation.isFocused()) navigation.goBack();
    },
    onError(cause) {
      if (navigation.isFocused() || cause instanceof CancellationError) return;
      const message = `Translation stopped. ${getUserMessage(cause)}`;
      showError(context, new UserFacingError(message, { cause }));
    },
  });
};
