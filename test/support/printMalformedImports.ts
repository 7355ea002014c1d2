import { buildTermRow, buildZip } from "@/dev/dictionary/buildYomitanZip";
import { openYomitanArchive } from "@/src/domain/dictionary/archive/openYomitanArchive";
import { writeDictionaryFile } from "@/src/domain/dictionary/store/writeDictionaryFile";

// An entry for a Node process with a heap limit. It prints the outcome of each import.

const INVALID_ELEMENTS = Array(900_000).fill(0);
const CASES = [
  {
    name: "inflections",
    format: 3,
    rows: [buildTermRow("a", ["meaning", ["b", INVALID_ELEMENTS]])],
  },
  {
    name: "definitions",
    format: 1,
    rows: [["a", "", "", "", 0, "meaning", ...INVALID_ELEMENTS]],
  },
  { name: "rows", format: 3, rows: Array(300_000).fill([]) },
];

const importRows = async (format: number, rows: unknown[]) => {
  const archive = buildZip(
    { "index.json": { title: "Test", format }, "term_bank_1.json": rows },
    0,
  );
  const reader = {
    sizeBytes: archive.length,
    readBytes: async (offset: number, length: number) =>
      archive.subarray(offset, offset + length),
  };
  const { termBatches } = await openYomitanArchive(reader, undefined);
  await writeDictionaryFile(termBatches, async () => {});
  return "imported";
};

const printOutcomes = async () => {
  for (const { name, format, rows } of CASES)
    console.log(
      `${name}: ${await importRows(format, rows).catch((error) => error.name)}`,
    );
};

printOutcomes();
