CREATE TABLE `found_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_erasures` (
	`subject` text PRIMARY KEY NOT NULL,
	`noticed_at` integer,
	`launch_id` text
);
