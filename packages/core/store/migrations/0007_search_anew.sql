-- Texts are now searched in another form. Both tables are filled again after the migrations.
DELETE FROM `search_entries`;--> statement-breakpoint
DELETE FROM `search_texts`;
