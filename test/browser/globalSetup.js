import { serveWebBuild } from '../../dev/webBuild';

/** APP_URL points the tests at a running `npm run dev` instead of a fresh production build. */
export default async function setUpWebBuild() {
  if (process.env.APP_URL) return undefined;
  const { url, stop } = await serveWebBuild();
  process.env.APP_URL = url;
  return stop;
}
