import { Parser } from "pickleparser";
import { z } from "zod";

import { type WhisperDimensions, whisperDimensionsSchema } from "./ggmlFile";

const indexSchema = z.int().nonnegative();

/** A strided view of the archive entry `data/<storage.key>`. Units are elements. */
const tensorLayoutSchema = z.object({
  storage: z.object({ key: z.string(), dtype: z.enum(["float16", "float32"]) }),
  offset: indexSchema,
  shape: z.array(indexSchema).min(1),
  strides: z.array(indexSchema).min(1),
});

export type TensorLayout = z.infer<typeof tensorLayoutSchema>;

type CheckpointIndex = {
  dimensions: WhisperDimensions;
  tensorLayouts: Map<string, TensorLayout>;
};

/** The Python globals that a checkpoint may name, each replaced by a function that returns plain data. */
const ALLOWED_GLOBALS: Record<string, (...args: unknown[]) => unknown> = {
  "collections.OrderedDict": () => new Map(),
  "torch.HalfStorage": () => "float16",
  "torch.FloatStorage": () => "float32",
  "torch._utils._rebuild_parameter": (tensor) => tensor,
  "torch._utils._rebuild_tensor_v2": (storage, offset, shape, strides) => ({
    storage,
    offset,
    shape,
    strides,
  }),
};

/** PyTorch's persistent id is `("storage", storage class, key, device, element count)`. */
const persistentIdSchema = z
  .tuple([z.literal("storage"), z.function(), z.string()], z.unknown())
  .transform(([, getDtype, key]) => ({ key, dtype: getDtype() }));

const dictionarySchema = z.map(z.string(), z.unknown());

/** Parses the `data.pkl` of a Whisper checkpoint as data. No code from the pickle is executed. */
export const parseCheckpointPickle = (bytes: Uint8Array): CheckpointIndex => {
  const parser = new Parser({
    unpicklingTypeOfDictionary: "Map",
    persistentResolver: { resolve: (id) => persistentIdSchema.parse(id) },
    nameResolver: {
      resolve(module, name) {
        const replacement = ALLOWED_GLOBALS[`${module}.${name}`];
        if (!replacement)
          throw new Error(`Pickle global "${module}.${name}" is not allowed`);
        return replacement;
      },
    },
  });
  const root = dictionarySchema.parse(parser.parse(bytes));
  return {
    dimensions: whisperDimensionsSchema.parse(
      Object.fromEntries(dictionarySchema.parse(root.get("dims"))),
    ),
    tensorLayouts: z
      .map(z.string(), tensorLayoutSchema)
      .parse(root.get("model_state_dict")),
  };
};
