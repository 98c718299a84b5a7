CREATE TABLE "shared_lists_service_days" (
	"number" integer PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "shared_lists_service_days_date_unique" UNIQUE("date")
);
--> statement-breakpoint
DROP INDEX "shared_lists_by_touch";--> statement-breakpoint
ALTER TABLE "shared_lists" ADD COLUMN "touched_day" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shared_lists" ADD COLUMN "bytes" integer GENERATED ALWAYS AS (250 + coalesce(octet_length(list::text), 0)) STORED;--> statement-breakpoint
CREATE INDEX "shared_lists_by_touched_day" ON "shared_lists" USING btree ("touched_day") WHERE "shared_lists"."list" is not null;--> statement-breakpoint
CREATE INDEX "shared_lists_by_bytes" ON "shared_lists" USING btree ("bytes");