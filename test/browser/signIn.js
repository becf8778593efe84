import { getButton, getField } from './fixtures';

export async function requestCode(page, email) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').waitFor();
}

/** Fills in the sign-in form. The app submits the code when its last digit is entered. */
export async function signInWithCode(page, server, email) {
  await requestCode(page, email);
  await getField(page, 'Code').fill(server.inbox.getLatestCode(email));
}
