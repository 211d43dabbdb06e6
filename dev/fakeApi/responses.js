import {ApiError} from './adapter';

export const buildPage = (results) => ({results, next: null});

export function findById(rows, id) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) {
    throw new ApiError(404, 'not_found', 'This is no longer available.');
  }
  return row;
}

export const createUnauthorizedError = () => new ApiError(401, 'not_authenticated', 'Sign in to continue.');
export const createSlotTakenError = () => new ApiError(409, 'slot_taken', 'That time was just taken');
