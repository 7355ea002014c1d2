import { sql } from "drizzle-orm";
import { Router } from "express";

import { HttpError } from "../errors";
import type { ServerContext } from "../serverContext";

export const createHealthRouter = ({ database }: ServerContext): Router =>
  Router().get("/health", async (_request, response) => {
    try {
      await database.execute(sql`select 1`);
    } catch (cause) {
      throw new HttpError(503, "The database is unavailable", { cause });
    }
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });
