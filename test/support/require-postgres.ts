import { checkPostgres } from '../../dev/server/postgres';
import { exitOnSetupProblem } from '../../dev/setup-problem';

/** Stops a test run before it starts, with one plain message, if PostgreSQL can't be reached. */
export const setup = () => checkPostgres().catch(exitOnSetupProblem);
