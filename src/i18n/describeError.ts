import { i18n } from '.';
import { errors } from './en/errors';
import { validation } from './en/validation';

function isKeyOf<T extends object>(texts: T, key: unknown): key is keyof T {
  return typeof key === 'string' && Object.hasOwn(texts, key);
}

/** Returns the user-facing text for anything with an API or refusal `code`. */
export function describeError(error: unknown): string {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return i18n.t(`errors.${isKeyOf(errors, code) ? code : 'internal'}`);
}

/** Returns the user-facing text for the message key of a schema issue. */
export function describeValidationError(key: string | undefined): string {
  return i18n.t(`validation.${isKeyOf(validation, key) ? key : 'invalid'}`);
}
