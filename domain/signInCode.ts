import { SIGN_IN_CODE_LENGTH } from './api/account';

function extractDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Returns the code in `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const appendedDigits = extractDigits(appendedText);
  return appendedDigits.length === SIGN_IN_CODE_LENGTH ? appendedDigits : extractDigits(text);
}
