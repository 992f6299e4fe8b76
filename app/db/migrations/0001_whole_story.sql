CREATE TABLE `arrivals` (
	`id` text PRIMARY KEY NOT NULL,
	`image` text NOT NULL,
	`destination` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `draftMaps` (
	`key` text PRIMARY KEY NOT NULL,
	`maps` text NOT NULL,
	FOREIGN KEY (`key`) REFERENCES `drafts`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `facts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `followUps` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`position` integer NOT NULL,
	`localDate` text NOT NULL,
	`text` text NOT NULL,
	`pointId` text,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `followUps_by_session` ON `followUps` (`sessionId`,`position`);--> statement-breakpoint
CREATE TABLE `unexported` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`since` integer NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `unexported_by_age` ON `unexported` (`since`);--> statement-breakpoint
DROP INDEX `moves_by_product`;--> statement-breakpoint
ALTER TABLE `stockMoves` ADD `countedOn` text;--> statement-breakpoint
CREATE INDEX `counts_by_product` ON `stockMoves` (`productId`,`at`) WHERE countedOn IS NOT NULL;--> statement-breakpoint
CREATE INDEX `moves_by_product` ON `stockMoves` (`productId`,`at`);--> statement-breakpoint
ALTER TABLE `mapPoints` ADD `technique` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `photos` ADD `view` text;--> statement-breakpoint
CREATE INDEX `photos_by_date` ON `photos` (`localDate`);--> statement-breakpoint
CREATE INDEX `photos_by_view` ON `photos` (`view`,`localDate`);--> statement-breakpoint
ALTER TABLE `sessions` ADD `touchUp` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `technique` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `countAnswers` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `searchBatches` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `searchPlaces` text DEFAULT '' NOT NULL;