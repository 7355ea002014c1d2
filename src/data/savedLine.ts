import { z } from "zod";

import { idSchema } from "./primitives";

export const savedLineSchema = z.object({ id: idSchema });
