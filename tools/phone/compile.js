import {runCommand} from '../command.js';
import {compileForPhone} from './bytecode.js';

runCommand({}, () => {
  for (const platform of ['android', 'ios']) {
    const megabytes = (compileForPhone(platform) / 1e6).toFixed(2);
    console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
  }
});
