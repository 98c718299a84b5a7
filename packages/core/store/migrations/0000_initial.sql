CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`kind` text NOT NULL,
	`file_path` text NOT NULL,
	`thumbnail_path` text,
	`marked_path` text,
	`marked_thumbnail_path` text,
	`width` integer,
	`height` integer,
	`duration_sec` integer,
	`created_at` integer NOT NULL,
	`transcript` text,
	`ocr_text` text,
	`ocr_lines` text,
	`markup_json` text,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_by_task` ON `attachments` (`task_id`,`kind`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settled_actions` (
	`id` text PRIMARY KEY NOT NULL,
	`seen_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `settled_actions_by_time` ON `settled_actions` (`seen_at`);--> statement-breakpoint
CREATE TABLE `lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color_hex` text NOT NULL,
	`sort_index` integer NOT NULL,
	`is_inbox` integer DEFAULT false NOT NULL,
	`task_order` text DEFAULT 'manual' NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`file_path` text PRIMARY KEY NOT NULL,
	`task_id` text,
	`list_id` text
);
--> statement-breakpoint
CREATE TABLE `transcriptions` (
	`file_path` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`attempts` integer NOT NULL,
	`text` text
);
--> statement-breakpoint
CREATE TABLE `places` (
	`task_id` text PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radius_m` integer NOT NULL,
	`fires_on` text NOT NULL,
	`label` text NOT NULL,
	`saved_at` integer NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `places_by_time` ON `places` (`saved_at`);--> statement-breakpoint
CREATE TABLE `watched_regions` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`is_inside` integer,
	`is_refused` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purchases` (
	`product_id` text PRIMARY KEY NOT NULL,
	`unlocked` integer NOT NULL,
	`verified_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`offset_minutes` integer NOT NULL,
	`nag_every_minutes` integer,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_by_task` ON `reminders` (`task_id`);--> statement-breakpoint
CREATE TABLE `snoozes` (
	`task_id` text PRIMARY KEY NOT NULL,
	`occurrence` text,
	`until` integer NOT NULL,
	`task_due` text,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `search_entries` (
	`task_id` text PRIMARY KEY NOT NULL,
	`own` text DEFAULT '' NOT NULL,
	`attached` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `share_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`share_id` text NOT NULL,
	`payload` text NOT NULL,
	`sent_at` integer,
	FOREIGN KEY (`share_id`) REFERENCES `shares`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `share_changes_once` ON `share_changes` (`share_id`,`payload`);--> statement-breakpoint
CREATE TABLE `share_ticks` (
	`share_id` text NOT NULL,
	`task_id` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`task_id`, `share_id`, `id`),
	FOREIGN KEY (`share_id`) REFERENCES `shares`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `share_ticks_by_share` ON `share_ticks` (`share_id`,`id`);--> statement-breakpoint
CREATE TABLE `shares` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text,
	`secret` text NOT NULL,
	`state` text NOT NULL,
	`seq` integer DEFAULT 0 NOT NULL,
	`confirmed_seq` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `sync_links` (
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`origin` text NOT NULL,
	`task_id` text NOT NULL,
	`item_id` text NOT NULL,
	`occurrence` text,
	`stamp` text,
	`repeat` text,
	`item_created_at` integer,
	`is_stray` integer DEFAULT false NOT NULL,
	`collection_id` text NOT NULL,
	`collection_name` text NOT NULL,
	`is_locked` integer DEFAULT false NOT NULL,
	`is_provisional` integer DEFAULT false NOT NULL,
	`alerts_at` text,
	`rests_from` text,
	`task_updated_at` integer,
	`synced` text,
	PRIMARY KEY(`task_id`, `kind`)
);
--> statement-breakpoint
CREATE INDEX `sync_links_by_item` ON `sync_links` (`kind`,`item_id`);--> statement-breakpoint
CREATE INDEX `sync_links_by_state` ON `sync_links` (`state`,`kind`);--> statement-breakpoint
CREATE TABLE `sync_states` (
	`kind` text PRIMARY KEY NOT NULL,
	`list_id` text,
	`knows_items` integer DEFAULT false NOT NULL,
	`may_delete_tasks` integer DEFAULT false NOT NULL,
	`may_delete_items` integer DEFAULT false NOT NULL,
	`synced_at` integer,
	`problem` text,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `task_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`change` text NOT NULL,
	`source` text NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `task_events_by_task` ON `task_events` (`task_id`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text NOT NULL,
	`title` text NOT NULL,
	`due_at` text,
	`status` text DEFAULT 'open' NOT NULL,
	`completed_at` integer,
	`deleted_at` integer,
	`postponed_count` integer DEFAULT 0 NOT NULL,
	`require_proof` integer DEFAULT false NOT NULL,
	`repeat_rule` text,
	`repeat_slot` text,
	`successor_id` text,
	`is_untouched_successor` integer DEFAULT false NOT NULL,
	`event_minutes` integer,
	`sort_index` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `lists`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `tasks_by_due` ON `tasks` (`status`,`due_at`,`sort_index`,`event_minutes`);--> statement-breakpoint
CREATE INDEX `tasks_by_list` ON `tasks` (`list_id`,`status`,`sort_index`,`due_at`);--> statement-breakpoint
CREATE INDEX `tasks_by_completion` ON `tasks` (`status`,`completed_at`);--> statement-breakpoint
CREATE INDEX `tasks_by_deletion` ON `tasks` (`status`,`deleted_at`);--> statement-breakpoint
CREATE INDEX `repeats_by_due` ON `tasks` (`status`,`due_at`) WHERE repeat_rule is not null;--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	`items` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `templates_by_time` ON `templates` (`created_at`);--> statement-breakpoint
CREATE TABLE `unsaved_work` (
	`kind` text NOT NULL,
	`subject` text NOT NULL,
	`content` text NOT NULL,
	PRIMARY KEY(`subject`, `kind`)
);
