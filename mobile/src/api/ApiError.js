import { commonText } from '../strings/common';

/** A refusal from the server, with its Turkish message, or the lack of any answer. */
export class ApiError extends Error {
  constructor({ status, code, message, ...details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const unreachable = () =>
  new ApiError({ code: 'unreachable', message: commonText.unreachable });

export const isUnreachable = (error) => error?.code === 'unreachable';

/** What to tell the user of any error: a library's own messages are English. */
export const messageOf = (error) =>
  error instanceof ApiError ? error.message : commonText.wentWrong;
