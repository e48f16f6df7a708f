import { HttpError } from '../http/errors';

/** `cause` follows the file's name in the message: "hill.tif has no coordinates." */
export const refusal = (cause: string): HttpError => new HttpError(422, cause);
