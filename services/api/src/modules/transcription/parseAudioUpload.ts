import type { NextFunction, Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../../errors';

/** 90 s of audio at 320 kbit/s is 3.6 MB. */
const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

const parseMultipart = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4, fieldSize: 1024 },
}).single('audio');

function convertUploadError(error: Error): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `audio: Must be at most ${MAX_UPLOAD_BYTES} bytes`);
  }
  return new ApiError(
    'invalid_request',
    `Expected a multipart body with one file, "audio" (${error.message})`,
  );
}

/** Middleware that reads the multipart file `audio` into `request.file`. */
export function parseAudioUpload(request: Request, response: Response, next: NextFunction): void {
  parseMultipart(request, response, (error: unknown) => {
    next(error instanceof Error ? convertUploadError(error) : error);
  });
}
