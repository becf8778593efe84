import path from 'node:path';
import { Eta } from 'eta';

// This file and the release bundle, dist/main.js, are both one directory below server/.
export const VIEWS_DIRECTORY = path.join(__dirname, '..', 'views');

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true, rmWhitespace: true });

/** Renders server/views/<name>.eta. Eta escapes each value that a template prints with `<%=`. */
export function renderView(name: string, data: object): string {
  return eta.render(name, data);
}
