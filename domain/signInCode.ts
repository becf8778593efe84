import { SIGN_IN_CODE_LENGTH } from './api/account';
import { extractDigits } from './text';

function extractCode(text: string): string {
  return extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
}

/** Returns the code in `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const appendedDigits = extractCode(appendedText);
  return appendedDigits.length === SIGN_IN_CODE_LENGTH ? appendedDigits : extractCode(text);
}
