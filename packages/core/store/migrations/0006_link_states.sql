UPDATE `sync_links` SET `state` = 'searching' WHERE `state` = 'linked' AND `is_stray`;--> statement-breakpoint
UPDATE `sync_links` SET `state` = 'ignored' WHERE `state` = 'unlinked' AND NOT `is_stray`;--> statement-breakpoint
-- A done reminder that was cleared no longer bars its task from getting a new one.
DELETE FROM `sync_links` WHERE `state` = 'unlinked' AND `kind` = 'reminders'
	AND coalesce(json_extract(`synced`, '$.system.isDone'), json_extract(`synced`, '$.app.isDone'));--> statement-breakpoint
-- An earlier yes doesn't say whose item it was about.
UPDATE `sync_states` SET `may_delete_tasks` = false, `may_delete_items` = false;--> statement-breakpoint
ALTER TABLE `sync_states` ADD `may_delete_imported_tasks` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_states` ADD `may_delete_users_items` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_links` DROP COLUMN `is_stray`;