import type { DateRange } from '../time';

export type ExportRequest =
  | { kind: 'members' | 'attendance' | 'cards' | 'studio' }
  | { kind: 'payments'; range?: DateRange }
  | { kind: 'member'; memberId: string };
