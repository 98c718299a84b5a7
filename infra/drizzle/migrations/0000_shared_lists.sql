CREATE TABLE "shared_lists" (
	"share_id" text PRIMARY KEY NOT NULL,
	"secret_hash" text NOT NULL,
	"list" json,
	"revision" uuid NOT NULL,
	"touched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "shared_lists_by_touch" ON "shared_lists" USING btree ("touched_at") WHERE "shared_lists"."list" is not null;