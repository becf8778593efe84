import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import add from 'lodash/add';
import mergeWith from 'lodash/mergeWith';
import range from 'lodash/range';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';

const PROGRESS_INTERVAL = 500;

function readOptions() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '200' },
      first: { type: 'string', default: '1' },
      workers: { type: 'string', default: String(Math.min(8, availableParallelism())) },
    },
  });
  return Object.fromEntries(
    Object.entries(values).map(([name, text]) => {
      if (!/^[1-9]\d*$/.test(text))
        throw new Error(`--${name} must be a positive integer, not "${text}"`);
      return [name, Number(text)];
    }),
  );
}

/** Takes seeds from the shared `pendingSeeds` until none is left. */
async function runWorker(databaseUrl, pendingSeeds, onOutcome) {
  const worker = fork(path.join(__dirname, 'worker.js'), [databaseUrl]);
  const exited = once(worker, 'exit');
  const failed = exited.then(([code]) =>
    Promise.reject(new Error(`A worker exited with code ${code}`)),
  );
  const receiveMessage = async () => (await Promise.race([once(worker, 'message'), failed]))[0];
  await receiveMessage();
  while (pendingSeeds.length > 0) {
    worker.send(pendingSeeds.shift());
    onOutcome(await receiveMessage());
  }
  worker.disconnect();
  await exited;
}

async function runSimulation() {
  const { seeds, first, workers } = readOptions();
  const pendingSeeds = range(first, first + seeds);
  process.once('SIGINT', () => pendingSeeds.splice(0));

  const totals = {};
  let seedCount = 0;
  let violationCount = 0;
  const printProgress = () =>
    console.log(
      `${seedCount} seeds, ${violationCount} violations, ${Math.round(process.uptime())} s`,
    );
  function recordOutcome({ eventCounts, violation }) {
    mergeWith(totals, eventCounts, add);
    seedCount += 1;
    if (violation) {
      violationCount += 1;
      console.error(violation);
    }
    if (seedCount % PROGRESS_INTERVAL === 0 && seedCount < seeds) printProgress();
  }

  const databaseName = `stamproll_simulation_${process.pid}`;
  const databaseUrl = await ensureDatabase(databaseName);
  try {
    await Promise.all(
      range(Math.min(workers, seeds)).map(() =>
        runWorker(databaseUrl, pendingSeeds, recordOutcome),
      ),
    );
  } finally {
    pendingSeeds.splice(0);
    await dropDatabase(databaseName);
  }
  console.table(totals);
  printProgress();
  if (violationCount > 0 || seedCount < seeds) process.exitCode = 1;
}

runSimulation().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
