import {exportApp} from 'scripts/expo';
import {serveFolder} from 'scripts/serveFolder';
import {StandIn} from 'standIn/server';

const FOLDER = 'dist/demo';
// A fixed port, because a browser keeps saved watchpoints by address.
const port = Number(process.env.PORT ?? 8090);

const start = async () => {
  const standIn = await new StandIn().start(port + 1);
  exportApp(['web'], FOLDER, {EXPO_PUBLIC_STAND_IN_URL: standIn.url});
  const app = await serveFolder(FOLDER, port);
  console.log(`\nRiver Discharge Watch is running on sample data. Open ${app.url} in a browser; Ctrl+C stops it.`);
};

start().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${port} or ${port + 1} is in use. Choose another pair with: PORT=${port + 10} npm run demo` : error.message);
  process.exit(1);
});
