import { packageFile } from '../../paths';

export const MIGRATIONS = { migrationsFolder: packageFile('server/migrations') };
