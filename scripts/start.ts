import {runExpo} from 'scripts/expo';

runExpo(['start', ...process.argv.slice(2)]);
