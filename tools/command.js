import path from 'node:path';
import {parseArgs} from 'node:util';

/** A path as the user meant it: npm runs scripts from the project's root. */
export const userPath = file =>
  file && path.resolve(process.env.INIT_CWD ?? '.', file);

/** Runs `main` with the parsed options, and turns a failure into one message. */
export async function runCommand(options, main, settings) {
  try {
    const {values, positionals} = parseArgs({options, ...settings});
    await main(values, positionals);
  } catch (error) {
    console.error(error.message);
    if (error.code?.startsWith?.('ERR_PARSE_ARGS')) {
      console.error(`The options are: --${Object.keys(options).join(', --')}`);
    }
    process.exitCode = 1;
  }
}
