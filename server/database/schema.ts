import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

import type { VerifyRequest } from "@/src/data/apiContract";
import type { CueContent } from "@/src/data/cue";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const lessons = pgTable("lessons", {
  id: text().primaryKey(),
  collection: text().notNull(),
  manifestIndex: integer().notNull(),
  title: text().notNull(),
  level: text().notNull(),
  topic: text().notNull(),
  language: text().notNull(),
  durationMs: integer().notNull(),
  /** An http(s) URL or the name of a row in `lesson_files`, as is `thumbnailRef`. */
  mediaRef: text().notNull(),
  thumbnailRef: text(),
  licence: text().notNull(),
  credit: text().notNull(),
});

export const lessonTracks = pgTable(
  "lesson_tracks",
  {
    lessonId: text()
      .notNull()
      .references(() => lessons.id, { onDelete: "cascade" }),
    language: text().notNull(),
    isOriginal: boolean().notNull(),
    cues: json().$type<CueContent[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lessonId, table.language] })],
);

export const lessonFiles = pgTable("lesson_files", {
  /** The content's SHA-256 followed by the file's extension. */
  name: text().primaryKey(),
  byteLength: integer().notNull(),
});

export const lessonFileChunks = pgTable(
  "lesson_file_chunks",
  {
    fileName: text()
      .notNull()
      .references(() => lessonFiles.name, { onDelete: "cascade" }),
    chunkIndex: integer().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileName, table.chunkIndex] })],
);

export const subscriptions = pgTable(
  "subscriptions",
  {
    /** A SHA-256 of the store's identifier, because Google's identifier is the receipt itself. */
    id: text().primaryKey(),
    /** Null when the store last reported the subscription as inactive. */
    expiresAt: timestamp({ withTimezone: true }),
    /** Null when the subscription is inactive or was last verified by release 1.0.0. */
    storeReceipt: json().$type<VerifyRequest>(),
    /** From this time on, a translation request makes the server ask the store again. */
    nextCheckAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index("subscriptions_next_check_at_index").on(table.nextCheckAt)],
);

export const subscriptionInstalls = pgTable(
  "subscription_installs",
  {
    subscriptionId: text()
      .notNull()
      .references(() => subscriptions.id, { onDelete: "cascade" }),
    installId: uuid().notNull(),
    verifiedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subscriptionId, table.installId] }),
    index("subscription_installs_install_id_index").on(table.installId),
  ],
);

/** The TVs that are waiting for a phone. A row is deleted when its pairing ends. */
export const receivers = pgTable(
  "receivers",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Known only to the TV. */
    token: uuid().notNull().unique().defaultRandom(),
    code: text().notNull().unique(),
    name: text().notNull(),
    /** The TV's IPv4 address or IPv6 /64 prefix. */
    networkKey: text().notNull(),
    offer: text(),
    answer: text(),
    polledAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index("receivers_network_key_index").on(table.networkKey),
    index("receivers_expires_at_index").on(table.expiresAt),
  ],
);

/** rate-limiter-flexible requires these columns in this order. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
