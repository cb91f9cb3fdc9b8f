import { exitOnSetupProblem } from '@mileage/server/setup-problem';
import { checkPostgres } from '../../dev/server/postgres';

/** Stops a test run before it starts, with one plain message, if PostgreSQL can't be reached. */
export const setup = () => checkPostgres().catch(exitOnSetupProblem);
