/**
 * Reports the first invalid value of a backup. `reason` is a key under `validation` in the interface
 * text, and `path` holds the keys that lead from `backup` to the value, such as `['trips', 0, 'id']`.
 */
export class InvalidBackupError extends Error {
  constructor(reason, backup, path) {
    super(`backup value at ${path.join('.')} failed the check ${reason}`);
    this.name = 'InvalidBackupError';
    this.reason = reason;
    this.backup = backup;
    this.path = path;
  }
}
