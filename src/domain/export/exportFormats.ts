export const EXPORT_FORMATS = ["srt", "vtt", "txt", "pdf"] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  srt: "application/x-subrip",
  vtt: "text/vtt",
  txt: "text/plain",
  pdf: "application/pdf",
};

export const canHoldTwoTracks = (format: ExportFormat): boolean =>
  format === "txt" || format === "pdf";
