CREATE TABLE `attachment_texts` (
	`id` text PRIMARY KEY NOT NULL,
	`file_path` text NOT NULL,
	`transcript` text,
	`ocr_text` text,
	`ocr_lines` text,
	`markup_json` text
);
--> statement-breakpoint
CREATE INDEX `attachment_texts_by_file` ON `attachment_texts` (`file_path`);
--> statement-breakpoint
CREATE TABLE `search_texts` (
	`texts_id` text PRIMARY KEY NOT NULL,
	`folded` text NOT NULL,
	FOREIGN KEY (`texts_id`) REFERENCES `attachment_texts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
-- This index drops the copies as they come, where grouping would sort them all in memory.
CREATE UNIQUE INDEX `no_copies` ON `attachment_texts` (`file_path`, quote(`transcript`), quote(`ocr_text`), quote(`ocr_lines`), quote(`markup_json`));
--> statement-breakpoint
INSERT OR IGNORE INTO `attachment_texts`
SELECT `id`, `file_path`, `transcript`, `ocr_text`, `ocr_lines`, `markup_json` FROM `attachments`
WHERE coalesce(`transcript`, `ocr_text`, `ocr_lines`, `markup_json`) IS NOT NULL;
--> statement-breakpoint
DROP INDEX `no_copies`;
--> statement-breakpoint
CREATE TABLE `__new_attachments` (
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
	`texts_id` text,
	`part_text` text,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`texts_id`) REFERENCES `attachment_texts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
INSERT INTO `__new_attachments` (`id`, `task_id`, `kind`, `file_path`, `thumbnail_path`, `marked_path`, `marked_thumbnail_path`, `width`, `height`, `duration_sec`, `created_at`, `texts_id`)
SELECT `id`, `task_id`, `kind`, `file_path`, `thumbnail_path`, `marked_path`, `marked_thumbnail_path`, `width`, `height`, `duration_sec`, `created_at`, (
	SELECT texts.`id` FROM `attachment_texts` texts WHERE texts.`file_path` = old.`file_path`
		AND texts.`transcript` IS old.`transcript`
		AND texts.`ocr_text` IS old.`ocr_text`
		AND texts.`ocr_lines` IS old.`ocr_lines`
		AND texts.`markup_json` IS old.`markup_json`
)
FROM `attachments` old ORDER BY rowid;
--> statement-breakpoint
DROP TABLE `attachments`;
--> statement-breakpoint
ALTER TABLE `__new_attachments` RENAME TO `attachments`;
--> statement-breakpoint
CREATE INDEX `attachments_by_task` ON `attachments` (`task_id`,`kind`);
--> statement-breakpoint
CREATE INDEX `attachments_by_texts` ON `attachments` (`texts_id`,`task_id`);
--> statement-breakpoint
CREATE TABLE `__new_tasks` (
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
	`series_id` text NOT NULL,
	`series_position` integer NOT NULL,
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
-- Version 1.0.0 knew a series by the first 26 characters of its ids, and its order by rowid.
INSERT INTO `__new_tasks` (`id`, `list_id`, `title`, `due_at`, `status`, `completed_at`, `deleted_at`, `postponed_count`, `require_proof`, `repeat_rule`, `repeat_slot`, `successor_id`, `is_untouched_successor`, `event_minutes`, `sort_index`, `created_at`, `updated_at`, `notes`, `series_id`, `series_position`)
SELECT `id`, `list_id`, `title`, `due_at`, `status`, `completed_at`, `deleted_at`, `postponed_count`, `require_proof`, `repeat_rule`, `repeat_slot`, `successor_id`, `is_untouched_successor`, `event_minutes`, `sort_index`, `created_at`, `updated_at`, `notes`,
	substr(`id`, 1, 26), row_number() OVER (PARTITION BY substr(`id`, 1, 26) ORDER BY rowid)
FROM `tasks` ORDER BY rowid;
--> statement-breakpoint
DROP TABLE `tasks`;
--> statement-breakpoint
ALTER TABLE `__new_tasks` RENAME TO `tasks`;
--> statement-breakpoint
CREATE INDEX `tasks_by_due` ON `tasks` (`status`,`due_at`,`sort_index`,`event_minutes`);
--> statement-breakpoint
CREATE INDEX `tasks_by_list` ON `tasks` (`list_id`,`status`,`sort_index`,`due_at`);
--> statement-breakpoint
CREATE INDEX `tasks_by_completion` ON `tasks` (`status`,`completed_at`);
--> statement-breakpoint
CREATE INDEX `tasks_by_deletion` ON `tasks` (`status`,`deleted_at`);
--> statement-breakpoint
CREATE INDEX `repeats_by_due` ON `tasks` (`status`,`due_at`) WHERE repeat_rule is not null;
--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_by_series` ON `tasks` (`series_id`,`series_position`);
--> statement-breakpoint
ALTER TABLE `search_entries` DROP COLUMN `attached`;
--> statement-breakpoint
-- A quote inside a JSON text has a backslash before it, so this matches only the key.
UPDATE `unsaved_work` SET `content` = replace(`content`, '"isMarked":', '"isSelected":') WHERE `kind` = 'split';
