import { OperatorError } from '../../operator-error';

export class FolderInUse extends OperatorError {
  constructor(dataDir: string) {
    super(
      `${dataDir} is in use by another process. Stop that one, choose another DATA_DIR, ` +
        'or set DATABASE_URL to run several processes on PostgreSQL.',
    );
  }
}
