import {runCommand} from '../command.js';
import {compileForPhone} from './bytecode.js';

runCommand({}, () => {
  for (const platform of ['android', 'ios']) {
    const bytes = compileForPhone(platform);
    console.log(
      bytes === null
        ? `${platform}: bundled, but not compiled. Hermes has no compiler for ${process.platform} on ${process.arch}.`
        : `${platform}: ${(bytes / 1e6).toFixed(2)} MB of Hermes bytecode`,
    );
  }
});
