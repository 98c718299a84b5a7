ALTER TABLE `shares` ADD `checked_at` integer;--> statement-breakpoint
ALTER TABLE `shares` ADD `seq_before_restore` integer;