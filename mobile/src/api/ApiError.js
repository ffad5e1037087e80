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

export const tooSlow = () => new ApiError({ code: 'tooSlow', message: commonText.tooSlow });

/** The server is away, or is there but took too long. Either way the device's copy serves. */
export const isUnanswered = (error) => isUnreachable(error) || error?.code === 'tooSlow';

/** What to tell the user of any error: a library's own messages are English. */
export const messageOf = (error) =>
  error instanceof ApiError ? error.message : commonText.wentWrong;

/** Resolves to null if the call's subject is gone, as a repeated deletion finds it. */
export const unlessGone = (call) =>
  call.catch((error) => (error.status === 404 ? null : Promise.reject(error)));
