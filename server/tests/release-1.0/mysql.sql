CREATE TABLE `accounts` (
  `id` char(36) NOT NULL,
  `created_at` bigint(20) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `accounts` VALUES
('243161ef-cd41-4832-a4c1-8e72e384f478',1799243606333),
('d1e47fd8-adf1-448c-821c-d2cb7b9861ef',1799243606270);
CREATE TABLE `code_requests` (
  `identity_hash` char(64) NOT NULL,
  `expires_at` bigint(20) NOT NULL,
  `requests` int(11) NOT NULL,
  PRIMARY KEY (`identity_hash`),
  UNIQUE KEY `code_requests_by_expiry` (`expires_at`,`identity_hash`)
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `code_requests` VALUES
('d4e00aa15a695de2c9b325bcc3085a6b388f9ca6e97bd13835a916111816d260',1799247206344,1),
('f8c3c203b618ed9eaf039e298b665216b3a0d3bd974458615de998e9a14f7c62',1799247206047,1);
CREATE TABLE `codes` (
  `identity_hash` char(64) NOT NULL,
  `expires_at` bigint(20) NOT NULL,
  `code_hash` char(64) NOT NULL,
  `tries` int(11) NOT NULL,
  PRIMARY KEY (`identity_hash`),
  UNIQUE KEY `codes_by_expiry` (`expires_at`,`identity_hash`)
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `codes` VALUES
('d4e00aa15a695de2c9b325bcc3085a6b388f9ca6e97bd13835a916111816d260',1799244206461,'0e62743b830d0652ddb26c5f6fc4145977eaf9f39e74ef0b28930ad5f98d45ee',0);
CREATE TABLE `identities` (
  `identity_hash` char(64) NOT NULL,
  `account_id` char(36) NOT NULL,
  PRIMARY KEY (`identity_hash`),
  UNIQUE KEY `identities_by_account` (`account_id`,`identity_hash`),
  CONSTRAINT `identities_account` FOREIGN KEY (`account_id`) REFERENCES `accounts` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `identities` VALUES
('002e6207b12c7d82c02a1e858f54ab7f581fd559b986f57304a1da1ddd1df073','243161ef-cd41-4832-a4c1-8e72e384f478'),
('4288b063012dc33100368d60864863c1b4eb52696b336cf504eb6b6314eecbb2','243161ef-cd41-4832-a4c1-8e72e384f478'),
('f8c3c203b618ed9eaf039e298b665216b3a0d3bd974458615de998e9a14f7c62','d1e47fd8-adf1-448c-821c-d2cb7b9861ef');
CREATE TABLE `kysely_migration` (
  `name` varchar(255) NOT NULL,
  `timestamp` varchar(255) NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `kysely_migration` VALUES
('001_accounts','2027-01-06T13:53:25.974Z');
CREATE TABLE `kysely_migration_lock` (
  `id` varchar(255) NOT NULL,
  `is_locked` int(11) NOT NULL DEFAULT 0,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `kysely_migration_lock` VALUES
('migration_lock',0);
CREATE TABLE `tokens` (
  `token_hash` char(64) NOT NULL,
  `account_id` char(36) NOT NULL,
  PRIMARY KEY (`token_hash`),
  UNIQUE KEY `tokens_by_account` (`account_id`,`token_hash`),
  CONSTRAINT `tokens_account` FOREIGN KEY (`account_id`) REFERENCES `accounts` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `tokens` VALUES
('f1fc0f3759a2758b3135e216626a8f12df966cc48537ed61b4d87b29cd312256','243161ef-cd41-4832-a4c1-8e72e384f478'),
('33ebe055a99fe4c5d3313ab8ec7615a5cf9d73151425126cf0d924ab4256f5f6','d1e47fd8-adf1-448c-821c-d2cb7b9861ef');
