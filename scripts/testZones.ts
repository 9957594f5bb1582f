import {execFileSync} from 'node:child_process';

// UTC−11 and UTC+14, which are never on the same date.
for (const zone of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  console.log(`Time zone: ${zone}`);
  execFileSync(process.execPath, [require.resolve('jest/bin/jest'), ...process.argv.slice(2)], {stdio: 'inherit', env: {...process.env, TZ: zone}});
}
