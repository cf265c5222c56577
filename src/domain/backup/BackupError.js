/** `message` and `cause` are technical; `userMessage` is the text to display. */
export class BackupError extends Error {
  constructor(message, {userMessage, cause}) {
    super(message, {cause});
    this.name = 'BackupError';
    this.userMessage = userMessage;
  }
}
