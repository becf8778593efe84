import { StudioClient, type ServerAddress } from '../studioClient';
import { DEMO_STUDIO } from './demoData';
import { createDemoWrites } from './demoWrites';

/** Creates the demo studio through the API, so that every record obeys the real rules. */
export async function createDemoStudio(
  server: ServerAddress,
  ownerEmail: string,
): Promise<StudioClient> {
  const owner = await StudioClient.signIn(server, ownerEmail);
  await owner.createStudio(DEMO_STUDIO);
  await owner.applyWrites(createDemoWrites(owner.studioId, server.getNow()));
  return owner;
}
