import { SubtitleLimitError } from "../subtitles/limits";

/** A track that exceeds a limit must not prevent the import of the film or of its other tracks. */
export const catchLimitError = async <Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result | "unreadable"> => {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof SubtitleLimitError) return "unreadable";
    throw error;
  }
};
