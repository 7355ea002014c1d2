import { z } from "zod";

import { idSchema } from "./primitives";

export const dictionarySchema = z.object({ id: idSchema });
