import type { AppContext } from "../appContext";
import { showToast } from "../toasts";

export const copyLineText = async (
  context: AppContext,
  text: string,
): Promise<void> => {
  await context.services.sharing.copyText(text);
  showToast(context, "Copied");
};

export const shareLineText = async (
  context: AppContext,
  text: string,
): Promise<void> => {
  const result = await context.services.sharing.shareText(text);
  if (result === "copied")
    showToast(context, "Copied, because sharing isn't available here");
};
