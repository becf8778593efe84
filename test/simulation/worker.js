import { runSeed } from './simulation';
import { SimulationServer } from './simulationServer';

/** Runs one seed for each message from run.js. Each worker has its own server and clock. */
async function startWorker(databaseUrl) {
  const server = new SimulationServer();
  await server.start(databaseUrl);
  process.on('message', (seed) =>
    runSeed(server, seed).then(
      (eventCounts) => process.send({ eventCounts }),
      (error) => process.send({ violation: error.message }),
    ),
  );
  process.once('disconnect', () => void server.stop());
  // On Ctrl-C, run.js lets the current seed finish and then disconnects.
  process.on('SIGINT', () => {});
  process.send({});
}

void startWorker(process.argv[2]);
