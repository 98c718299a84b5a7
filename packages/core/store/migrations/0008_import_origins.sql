CREATE TABLE `import_origins` (
	`task_id` text PRIMARY KEY NOT NULL,
	`origin` text NOT NULL,
	`list` text NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
