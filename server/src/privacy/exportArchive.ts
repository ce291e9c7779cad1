import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { ZipFile } from 'yazl';
import type { Database } from '../database/connection';
import { getPhotoContent, getResidentRecords } from './exportQueries';

const README_TEXT = `Your Gatehouse data

This is a copy of what Gatehouse holds about you. The files in "records" open in any text editor.
Times are in UTC. A positive balance means that money is owed.

About you
  residents.json           Your name, email and phone number
  occupancies.json         The properties you are, or were, linked to
  issues.json              The issues you reported
  issue_events.json        Their status changes and comments
  issue_photos.json        Which picture in "photos" belongs to which issue
  sos_alerts.json          Your SOS alerts, with the locations you shared
  sos_requests.json        Each time your phone sent an alert
  notice_reads.json        The notices you opened
  device_tokens.json       Your phones and their notification choices
  due_reminders.json       The payment reminders sent to you
  sessions.json            When you signed in
  deletion_requests.json   Your requests for deletion

About your properties
  accounts.json            The balance
  levy_charges.json        Levies
  statements.json          Statements
  statement_lines.json     The lines of each statement

Your password and the keys that keep you signed in are left out for your safety.
`;

/** Streams the resident's ZIP. Each photo is read when the client is ready for it, with no connection held between. */
export async function sendExportArchive(database: Database, residentId: string, response: Response): Promise<void> {
  const { tables, photos } = await getResidentRecords(database, residentId);
  const archive = new ZipFile();
  // A truncated response fails the download; a finished ZIP without the photo would pass for a complete copy.
  archive.on('error', (error: Error) => archive.outputStream.emit('error', error));

  archive.addBuffer(Buffer.from(README_TEXT), 'README.txt');
  for (const [tableName, rows] of Object.entries(tables)) {
    archive.addBuffer(Buffer.from(JSON.stringify(rows, null, 2)), `records/${tableName}.json`);
  }
  for (const { objectKey, fileName } of photos) {
    archive.addReadStreamLazy(fileName, { compress: false }, (callback) => {
      getPhotoContent(database, objectKey).then(
        (content) => callback(null, Readable.from(content)),
        (error: unknown) => archive.emit('error', error),
      );
    });
  }
  archive.end();

  await pipeline(archive.outputStream, response.attachment('gatehouse-data.zip'));
}
