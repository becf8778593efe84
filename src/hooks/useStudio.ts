import type { Studio } from '../../domain/records';
import { createRequiredContext } from './createRequiredContext';

export const [StudioContext, useStudio] = createRequiredContext<Studio>('StudioContext');
