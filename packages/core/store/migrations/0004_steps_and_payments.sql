CREATE TABLE `payments` (
	`task_id` text PRIMARY KEY NOT NULL,
	`amount` text,
	`currency` text,
	`payee` text,
	`iban` text,
	`sort_code` text,
	`routing_number` text,
	`account_number` text,
	`reference` text,
	`sources` text NOT NULL,
	`instalments` text NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `steps` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`title` text NOT NULL,
	`is_done` integer NOT NULL,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `steps_by_task` ON `steps` (`task_id`,`is_done`);