import { openModelRepository } from "@/server/models/modelRepository";
import { modelsConfigSchema } from "@/server/models/modelsConfig";
import { speechModelSchema } from "@/src/data/speechModel";
import { SPEECH_LANGUAGES } from "@/src/domain/speech/speechLanguages";
import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";

import { createNodeTranscriber } from "../node/createNodeTranscriber";

const USAGE =
  "Usage: npm run -s transcribe -- [--model fast|accurate] [--language auto|CODE] FILE...";

const argumentsSchema = z.object({
  values: z.object({
    model: speechModelSchema.default("fast"),
    language: z.enum(["auto", ...SPEECH_LANGUAGES]).default("auto"),
  }),
  positionals: z.array(z.string()).min(1),
});

const parseArguments = (): z.infer<typeof argumentsSchema> => {
  try {
    return argumentsSchema.parse(
      parseArgs({
        options: { model: { type: "string" }, language: { type: "string" } },
        allowPositionals: true,
      }),
    );
  } catch {
    console.error(`${USAGE}\nCODE is one of: ${SPEECH_LANGUAGES.join(" ")}`);
    process.exit(2);
  }
};

/** Prints one JSON line for each file: `{file, cues}` or `{file, error}`. */
const transcribeFiles = async (): Promise<void> => {
  const { values, positionals: files } = parseArguments();
  const workingDirectory = await mkdtemp(
    path.join(os.tmpdir(), "cuewren-transcribe-"),
  );
  const transcriber = createNodeTranscriber(
    openModelRepository(modelsConfigSchema.parse(process.env)),
    workingDirectory,
  );
  for (const file of files) {
    try {
      // npm runs scripts from the project's root and passes the caller's directory as INIT_CWD.
      const filePath = path.resolve(process.env.INIT_CWD ?? "", file);
      const cues = await transcriber.run(
        filePath,
        values.model,
        values.language,
        () => undefined,
      );
      console.log(JSON.stringify({ file, cues }));
    } catch (error) {
      console.log(JSON.stringify({ file, error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
  await rm(workingDirectory, { recursive: true });
};

void transcribeFiles();
