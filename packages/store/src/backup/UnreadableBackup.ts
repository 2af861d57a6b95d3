import { Refusal } from '../errors';

const REASONS = {
  cutOff: 'The file is cut off. It may not have finished copying or downloading.',
  notABackup: 'This file is not a Bookcubby backup.',
  newerVersion: 'It was made by a newer version of Bookcubby. Update the app and try again.',
  noSpace: 'There is not enough space on this tablet. Free some space and try again.',
  damaged: 'The file is damaged. Try another copy, or an earlier backup.',
  tooLarge: 'The file is too large for Bookcubby to restore.',
  unopened: 'The file could not be opened. Choose it again.',
};

export type BackupProblem = keyof typeof REASONS;

export class UnreadableBackup extends Refusal {
  /** The cause, to show beneath the message. */
  readonly reason: string;

  constructor(readonly problem: BackupProblem) {
    super('Backup could not be read');
    this.reason = REASONS[problem];
  }
}
