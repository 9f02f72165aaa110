import { startDemoServer } from '../../../server/test/demoServer';

// Runs in a child process, because Jest's React Native environment cannot load the server.
const server = await startDemoServer();
process.send(server.url);
process.once('disconnect', () => server.stop().then(() => process.exit()));
