import type { Instant, Studio } from '../../domain/records';
import type { ReadPages } from './streamQueries';

export interface ExportContext {
  readPages: ReadPages;
  studio: Studio;
  now: Instant;
}
