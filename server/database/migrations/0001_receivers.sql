CREATE TABLE "receivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"network_key" text NOT NULL,
	"offer" text,
	"answer" text,
	"polled_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "receivers_token_unique" UNIQUE("token"),
	CONSTRAINT "receivers_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE INDEX "receivers_network_key_index" ON "receivers" USING btree ("network_key");--> statement-breakpoint
CREATE INDEX "receivers_expires_at_index" ON "receivers" USING btree ("expires_at");