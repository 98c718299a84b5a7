CREATE TABLE `draft_pages` (
	`id` text PRIMARY KEY NOT NULL,
	`draft_id` text NOT NULL,
	`position` integer DEFAULT 0 NOT NULL,
	`file_path` text NOT NULL,
	`thumbnail_path` text,
	`width` integer,
	`height` integer,
	`original_path` text,
	`original_name` text,
	`ocr_lines` text,
	FOREIGN KEY (`draft_id`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `date_offers` (
	`task_id` text PRIMARY KEY NOT NULL,
	`since` integer NOT NULL,
	`due` text,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `owed_readings` (
	`file_path` text PRIMARY KEY NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `senders` (
	`task_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `senders_by_name` ON `senders` (`name`);--> statement-breakpoint
ALTER TABLE `attachments` ADD `original_path` text;--> statement-breakpoint
ALTER TABLE `attachments` ADD `original_name` text;--> statement-breakpoint
ALTER TABLE `attachments` ADD `position` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
-- A draft's photo becomes its first page. One without a photo may have an image waiting under its id.
INSERT INTO `draft_pages` (`id`, `draft_id`, `file_path`, `thumbnail_path`, `width`, `height`)
SELECT `id`, `id`, coalesce(json_extract(`content`, '$.photo.filePath'), 'media/' || `id`),
	json_extract(`content`, '$.photo.thumbnailPath'), json_extract(`content`, '$.photo.width'), json_extract(`content`, '$.photo.height')
FROM `drafts` WHERE json_extract(`content`, '$.photo') IS NOT NULL OR json_extract(`content`, '$.memo') IS NULL;
--> statement-breakpoint
INSERT OR IGNORE INTO `owed_readings` (`file_path`) SELECT `file_path` FROM `draft_pages` WHERE `width` IS NOT NULL;
--> statement-breakpoint
UPDATE `drafts` SET `content` = json_remove(json_set(`content`, '$.editedPages', json_object(`id`, json_extract(`content`, '$.editedText'))), '$.editedText')
WHERE json_extract(`content`, '$.photo') IS NOT NULL AND json_extract(`content`, '$.editedText') IS NOT NULL;
--> statement-breakpoint
-- The notes now follow from the text.
UPDATE `drafts` SET `content` = json_insert(`content`, '$.text', json_extract(`content`, '$.notes'))
WHERE json_extract(`content`, '$.notes') IS NOT NULL;
--> statement-breakpoint
UPDATE `drafts` SET `content` = json_remove(`content`, '$.photo', '$.notes');
