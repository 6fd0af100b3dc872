import type {Span} from '../../core/model';
import {Refusal} from '../refusal';

export interface RangeQuery {
  Querystring: {start: string; end: string};
}

export const INSTANT = {type: 'string', format: 'date-time'};

export const RANGE_SCHEMA = {
  querystring: {
    type: 'object',
    required: ['start', 'end'],
    properties: {start: INSTANT, end: INSTANT},
  },
};

export const MAX_SEARCH_MINUTES = 25 * 60;

export function rangeOf(
  query: RangeQuery['Querystring'],
  maxMinutes: number,
): Span {
  const [start, end] = [Date.parse(query.start), Date.parse(query.end)];
  if (!(start >= 0 && start < end && end - start <= maxMinutes * 60_000)) {
    throw new Refusal(
      400,
      'bad_range',
      `The end must follow the start, by ${maxMinutes} minutes at most`,
    );
  }
  return {start, end};
}

export const noRecording = () =>
  new Refusal(404, 'no_recording', 'There is no recording of that time');
