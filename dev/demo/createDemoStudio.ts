import { StudioClient, type ServerAddress } from '../studioClient';
import { DEMO_STUDIO } from './demoData';
import { createDemoWrites } from './demoWrites';

async function addOnlineBooking(owner: StudioClient): Promise<void> {
  const publicPath = `/public/${(await owner.fetchSnapshot()).list('studios')[0]?.slug}`;
  const { sessions } = await owner.get<{ sessions: { id: string }[] }>(`${publicPath}/sessions`);
  await owner.post(`${publicPath}/bookings`, {
    sessionId: sessions[0]?.id,
    name: 'Zara Quill',
    email: 'zara.quill@example.org',
  });
}

/** Creates the demo studio through the API, so that every record obeys the real rules. */
export async function createDemoStudio(
  server: ServerAddress,
  ownerEmail: string,
): Promise<StudioClient> {
  const owner = await StudioClient.signIn(server, ownerEmail);
  await owner.createStudio(DEMO_STUDIO);
  await owner.applyWrites(createDemoWrites(owner.studioId, server.getNow()));
  await addOnlineBooking(owner);
  return owner;
}
