import type { Api } from "./api";
import type { Billing } from "./billing";
import type { Caster } from "./caster";
import type { Display } from "./display";
import type { FilePicker } from "./filePicker";
import type { FileStore } from "./fileStore";
import type { InstanceCoordinator } from "./instanceCoordinator";
import type { KeyValueStore } from "./keyValueStore";
import type { MediaToolkit } from "./mediaToolkit";
import type { PdfRenderer } from "./pdfRenderer";
import type { Player } from "./player";
import type { Sharing } from "./sharing";
import type { SoundPlayer } from "./soundPlayer";
import type { SpeechModels } from "./speechModels";
import type { Sqlite } from "./sqlite";
import type { System } from "./system";
import type { Transcriber } from "./transcriber";

/** Everything platform-specific. An entry point builds it and passes it to `registerApp`. */
export type Services = {
  api: Api;
  billing: Billing;
  caster: Caster;
  createPlayer(): Player;
  display: Display;
  filePicker: FilePicker;
  files: FileStore;
  instanceCoordinator: InstanceCoordinator;
  keyValueStore: KeyValueStore;
  media: MediaToolkit;
  pdfRenderer: PdfRenderer;
  sharing: Sharing;
  soundPlayer: SoundPlayer;
  speechModels: SpeechModels;
  sqlite: Sqlite;
  system: System;
  transcriber: Transcriber;
};
