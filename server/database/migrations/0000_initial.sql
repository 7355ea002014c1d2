CREATE TABLE "lesson_file_chunks" (
	"file_name" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "lesson_file_chunks_file_name_chunk_index_pk" PRIMARY KEY("file_name","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "lesson_files" (
	"name" text PRIMARY KEY NOT NULL,
	"byte_length" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_tracks" (
	"lesson_id" text NOT NULL,
	"language" text NOT NULL,
	"is_original" boolean NOT NULL,
	"cues" json NOT NULL,
	CONSTRAINT "lesson_tracks_lesson_id_language_pk" PRIMARY KEY("lesson_id","language")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" text PRIMARY KEY NOT NULL,
	"collection" text NOT NULL,
	"manifest_index" integer NOT NULL,
	"title" text NOT NULL,
	"level" text NOT NULL,
	"topic" text NOT NULL,
	"language" text NOT NULL,
	"duration_ms" integer NOT NULL,
	"media_ref" text NOT NULL,
	"thumbnail_ref" text,
	"licence" text NOT NULL,
	"credit" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "subscription_installs" (
	"subscription_id" text NOT NULL,
	"install_id" uuid NOT NULL,
	"verified_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscription_installs_subscription_id_install_id_pk" PRIMARY KEY("subscription_id","install_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "lesson_file_chunks" ADD CONSTRAINT "lesson_file_chunks_file_name_lesson_files_name_fk" FOREIGN KEY ("file_name") REFERENCES "public"."lesson_files"("name") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_tracks" ADD CONSTRAINT "lesson_tracks_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_installs" ADD CONSTRAINT "subscription_installs_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscription_installs_install_id_index" ON "subscription_installs" USING btree ("install_id");