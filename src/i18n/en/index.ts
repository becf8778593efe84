import { auth } from './auth';
import { booking } from './booking';
import { cards } from './cards';
import { checkIn } from './checkIn';
import { common } from './common';
import { diary } from './diary';
import { errors } from './errors';
import { insights } from './insights';
import { members } from './members';
import { settings } from './settings';
import { sync } from './sync';
import { templates } from './templates';
import { transfer } from './transfer';
import { validation } from './validation';

export const en = {
  auth,
  booking,
  cards,
  checkIn,
  common,
  diary,
  errors,
  insights,
  members,
  settings,
  sync,
  templates,
  transfer,
  validation,
};
