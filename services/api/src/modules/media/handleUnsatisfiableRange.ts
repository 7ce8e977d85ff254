import type { ErrorRequestHandler } from 'express';

const RANGE_NOT_SATISFIABLE = 416;

/** Keeps the status 416, by which a player or a resumed download recognizes the end of a file. */
export const handleUnsatisfiableRange: ErrorRequestHandler = (
  error: { status?: number },
  _request,
  response,
  next,
) => {
  if (error.status === RANGE_NOT_SATISFIABLE)
    response.status(error.status).set('Cache-Control', 'no-store').end();
  else next(error);
};
