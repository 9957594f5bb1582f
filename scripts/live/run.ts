import {FLOOD_URL, GEOCODING_URL} from 'network/hosts';
import {CHECKS, Finding} from 'scripts/live/checks';
import {kindOfFailure} from 'types/failure';
import {FAILURE_CAUSES} from 'wording/failures';

const run = async () => {
  console.log(`Asking ${GEOCODING_URL} and ${FLOOD_URL}`);
  const findings: Finding[] = [];
  for (const [request, check] of Object.entries(CHECKS)) {
    console.log(`\n${request}`);
    const found = await check().catch((error: unknown): Finding[] | null => {
      const kind = kindOfFailure(error);
      return kind === 'unreachable' ? null : [['The request succeeds', false, FAILURE_CAUSES[kind]]];
    });
    if (!found) {
      console.error(`  ${FAILURE_CAUSES.unreachable} Check the network connection; the remaining checks were not made.`);
      return 2;
    }
    found.forEach(([assumption, agrees, what]) => console.log(`  ${agrees ? 'agrees ' : 'DIFFERS'}  ${assumption} (found: ${what ?? 'nothing'})`));
    findings.push(...found);
  }
  const differing = findings.filter(([, agrees]) => !agrees).length;
  console.log(`\n${findings.length - differing} of ${findings.length} assumptions hold.`);
  return differing === 0 ? 0 : 1;
};

void run().then(code => (process.exitCode = code));
