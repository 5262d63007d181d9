#!/usr/bin/env node
import { ORGANISATION_TYPES } from '@safety/domain/accounts/roles';
import { Refusal } from '@safety/domain/common/refusal';
import { Command, Option } from 'commander';

import { SetupError } from './platform/settings';
import { VERSION } from './platform/version';

const STORAGE_FAULT =
  /^(EACCES|EPERM|EROFS|ENOTDIR|EEXIST|ENOSPC|EDQUOT|SQLITE_(CANTOPEN|READONLY|FULL|IOERR)\w*)$/;

const webDir = new URL('web', import.meta.url);

// Each command loads only its own code.
const program = new Command('workplace-safety')
  .description('Workplace safety inspections and hazard management')
  .version(VERSION);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./cli/serve')).serve(webDir));

program
  .command('demo')
  .description('serve a made-up plant from a separate data folder')
  .action(async () => (await import('./cli/demo')).demo(webDir));

program
  .command('simulate')
  .description('play a camera and a gas sensor, to try monitoring with no hardware')
  .option('--key <key>', 'the key of a registered device; without it only the camera runs')
  .option('--server <url>', 'default: PUBLIC_URL, or this machine on PORT')
  .option('--camera-port <port>', 'on 127.0.0.1', '8554')
  .action(async (options) => (await import('./cli/simulate')).simulate(options));

program
  .command('org')
  .description('manage organisations')
  .command('create')
  .description("create an organisation, and print its id and its admin's invite code")
  .requiredOption('--name <name>')
  .addOption(new Option('--type <type>').choices(ORGANISATION_TYPES).default('enterprise'))
  .requiredOption('--admin-name <name>')
  .option('--admin-phone <phone>')
  .option('--admin-email <address>')
  .option('--time-zone <zone>', 'an IANA name (default: Asia/Shanghai)')
  .action(async (options) => (await import('./cli/accounts')).createOrganisation(options));

program
  .command('reset-password')
  .description('print a password reset code for any account, even the operator’s')
  .argument('<login>', 'its phone number or e-mail address')
  .action(async (login) => (await import('./cli/accounts')).resetPassword(login));

program
  .command('set-operator')
  .description('make someone the operator, in place of whoever is now')
  .argument('<login>', 'their phone number or e-mail address')
  .action(async (login) => (await import('./cli/accounts')).setOperator(login));

program
  .command('verify')
  .description('check the audit record and its evidence for tampering')
  .argument('[pack]', 'check this evidence pack instead, with no database')
  .option('--fingerprint <hex>', 'of the key that the pack must be signed with')
  .option('--org <id>', 'only this organisation')
  .option('--checkpoint <file>', 'also compare with a checkpoint saved earlier')
  .action(async (pack, options) => (await import('./cli/verify')).verify(options, pack));

program
  .command('camera-networks')
  .description('show or change the networks that an organisation’s cameras may be on')
  .argument('[orgId]', 'leave out to list every organisation')
  .option('--add <networks...>', 'addresses or ranges, such as 192.168.1.0/24')
  .option('--remove <networks...>')
  .action(async (orgId, options) =>
    (await import('./cli/grants')).changeGrant('cameraNetworks', orgId, options),
  );

program
  .command('chat-hosts')
  .description('show or change the hosts that an organisation’s group chats may be on')
  .argument('[orgId]', 'leave out to list every organisation')
  .option('--add <hosts...>', 'host names, addresses or ranges, such as chat.example.com')
  .option('--remove <hosts...>')
  .action(async (orgId, options) =>
    (await import('./cli/grants')).changeGrant('chatHosts', orgId, options),
  );

program
  .command('backup')
  .description('copy the database, evidence and keys, even while the server runs')
  .argument('[folder]', 'a new or empty folder; leave out to add to the daily backups')
  .action(async (folder) => (await import('./cli/backup')).backup(folder));

program
  .command('restore')
  .description('check a backup, and restore it into an empty DATA_DIR and database')
  .argument('<folder>', 'made by backup')
  .action(async (folder) => (await import('./cli/backup')).restore(folder));

program
  .command('move-to-postgres')
  .description("copy DATA_DIR's SQLite database into the empty one at DATABASE_URL")
  .action(async () => (await import('./cli/backup')).moveToPostgres());

program
  .command('move-to-s3')
  .description("copy DATA_DIR's evidence into the empty bucket at S3_BUCKET_URL")
  .action(async () => (await import('./cli/backup')).moveToS3());

program
  .command('adopt')
  .description('after losing keys, evidence or records, carry on with what the settings name')
  .action(async () => (await import('./cli/backup')).adopt());

/** A set-up error is printed as a message. Anything else is a bug, and keeps its stack. */
function explain(error: unknown): unknown {
  if (error instanceof SetupError || error instanceof Refusal) return error.message;
  const { code = '', path, message } = Object(error) as NodeJS.ErrnoException;
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(code))
    return `The database is damaged (${message}). Restore a backup.`;
  if (!STORAGE_FAULT.test(code)) return error;
  return `${path ?? 'DATA_DIR'} cannot be used (${message}). Check that this user may write there, and that the disk has room.`;
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
