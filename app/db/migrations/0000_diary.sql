CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `loosePhotos` (
	`fileName` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mapPoints` (
	`id` text PRIMARY KEY NOT NULL,
	`mapId` text NOT NULL,
	`position` integer NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`productId` text,
	`amount` integer,
	`unit` text,
	`note` text NOT NULL,
	FOREIGN KEY (`mapId`) REFERENCES `maps`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`productId`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "points_in_box" CHECK(x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1)
);
--> statement-breakpoint
CREATE INDEX `points_by_map` ON `mapPoints` (`mapId`,`position`);--> statement-breakpoint
CREATE INDEX `points_by_product` ON `mapPoints` (`productId`);--> statement-breakpoint
CREATE TABLE `maps` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text,
	`sketchId` text,
	`position` integer NOT NULL,
	`baseOutline` text NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sketchId`) REFERENCES `sketches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "maps_one_owner" CHECK((sessionId IS NULL) <> (sketchId IS NULL))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `maps_by_session` ON `maps` (`sessionId`,`baseOutline`);--> statement-breakpoint
CREATE UNIQUE INDEX `maps_by_sketch` ON `maps` (`sketchId`,`baseOutline`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`position` integer NOT NULL,
	`fileName` text NOT NULL,
	`tag` text NOT NULL,
	`takenAt` integer NOT NULL,
	`localDate` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_fileName_unique` ON `photos` (`fileName`);--> statement-breakpoint
CREATE INDEX `photos_by_session` ON `photos` (`sessionId`,`position`);--> statement-breakpoint
CREATE TABLE `productUsages` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`position` integer NOT NULL,
	`productId` text NOT NULL,
	`amount` integer NOT NULL,
	`unit` text NOT NULL,
	`taken` integer NOT NULL,
	`batch` text NOT NULL,
	`followsMap` integer NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`productId`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "usages_above_zero" CHECK(amount > 0 AND taken > 0)
);
--> statement-breakpoint
CREATE INDEX `usages_by_session` ON `productUsages` (`sessionId`,`position`);--> statement-breakpoint
CREATE INDEX `usages_by_product` ON `productUsages` (`productId`,`taken`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`nameKey` text NOT NULL,
	`brand` text,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`lowThreshold` integer,
	`pricePaid` integer,
	`purchasedQuantity` integer,
	`currency` text NOT NULL,
	`purchasedAt` text,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `products_active_name` ON `products` (`nameKey`) WHERE archived = 0;--> statement-breakpoint
CREATE TABLE `scheduledReminders` (
	`treatmentId` text PRIMARY KEY NOT NULL,
	`notificationId` text NOT NULL,
	`fireAt` integer NOT NULL,
	FOREIGN KEY (`treatmentId`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`treatmentId` text NOT NULL,
	`performedAt` integer NOT NULL,
	`localDate` text NOT NULL,
	`utcOffsetMinutes` integer NOT NULL,
	`status` text NOT NULL,
	`sourceSketchId` text,
	`removedLines` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`notes` text NOT NULL,
	`searchText` text NOT NULL,
	`searchProductIds` text NOT NULL,
	FOREIGN KEY (`treatmentId`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`sourceSketchId`) REFERENCES `sketches`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`localDate`,`performedAt`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_treatment` ON `sessions` (`treatmentId`,`localDate`,`performedAt`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_sketch` ON `sessions` (`sourceSketchId`);--> statement-breakpoint
CREATE TABLE `sketches` (
	`id` text PRIMARY KEY NOT NULL,
	`treatmentId` text,
	`plannedDate` text,
	`notes` text NOT NULL,
	`status` text NOT NULL,
	`convertedSessionId` text,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`treatmentId`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`convertedSessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `sketches_by_treatment` ON `sketches` (`treatmentId`);--> statement-breakpoint
CREATE INDEX `sketches_by_session` ON `sketches` (`convertedSessionId`);--> statement-breakpoint
CREATE TABLE `stockMoves` (
	`id` text PRIMARY KEY NOT NULL,
	`productId` text NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`sessionId` text,
	`at` integer NOT NULL,
	FOREIGN KEY (`productId`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `moves_by_product` ON `stockMoves` (`productId`);--> statement-breakpoint
CREATE INDEX `moves_by_session` ON `stockMoves` (`sessionId`);--> statement-breakpoint
CREATE TABLE `treatments` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`frequencyDays` integer NOT NULL,
	`anchorDate` text NOT NULL,
	`tracked` integer NOT NULL,
	`reminderOn` integer NOT NULL,
	`reminderTime` text NOT NULL,
	`colour` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`archived` integer NOT NULL,
	`createdAt` integer NOT NULL
);
