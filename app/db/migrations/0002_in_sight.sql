PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_treatments` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`frequencyDays` integer,
	`anchorDate` text NOT NULL,
	`tracked` integer NOT NULL,
	`reminderOn` integer NOT NULL,
	`reminderTime` text NOT NULL,
	`colour` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`archived` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_treatments`("id", "name", "category", "frequencyDays", "anchorDate", "tracked", "reminderOn", "reminderTime", "colour", "sortOrder", "archived", "createdAt") SELECT "id", "name", "category", "frequencyDays", "anchorDate", "tracked", "reminderOn", "reminderTime", "colour", "sortOrder", "archived", "createdAt" FROM `treatments`;--> statement-breakpoint
DROP TABLE `treatments`;--> statement-breakpoint
ALTER TABLE `__new_treatments` RENAME TO `treatments`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
ALTER TABLE `drafts` ADD `sessionId` text;--> statement-breakpoint
ALTER TABLE `followUps` ADD `spot` text;--> statement-breakpoint
CREATE INDEX `followUps_by_date` ON `followUps` (`localDate`);--> statement-breakpoint
ALTER TABLE `followUps` DROP COLUMN `pointId`;--> statement-breakpoint
ALTER TABLE `mapPoints` ADD `area` text;--> statement-breakpoint
ALTER TABLE `photos` ADD `ownDate` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `photos` ADD `framing` text;--> statement-breakpoint
ALTER TABLE `products` ADD `counted` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `touchUpOf` text REFERENCES sessions(id);--> statement-breakpoint
CREATE INDEX `touchUps_by_session` ON `sessions` (`touchUpOf`) WHERE touchUpOf IS NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` DROP COLUMN `removedLines`;--> statement-breakpoint
ALTER TABLE `sessions` DROP COLUMN `touchUp`;--> statement-breakpoint
ALTER TABLE `sessions` DROP COLUMN `countAnswers`;