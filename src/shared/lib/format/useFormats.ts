import { requiredContext } from '../requiredContext';
import type { Formats } from './formats';

export const [FormatsContext, useFormats] = requiredContext<Formats>('Formats');
