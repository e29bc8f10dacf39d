/** The server answered with a refusal. */
export class ApiError extends Error {
  constructor(status, { code, details = {} }) {
    super(`The API refused the request with status ${status} and code ${code}.`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No answer came from the server. It may still have applied the request. */
export class NetworkError extends Error {
  constructor(cause) {
    super('The API is unreachable.', { cause });
    this.name = 'NetworkError';
    this.code = 'server_unreachable';
  }
}

export class DownloadError extends Error {
  constructor(cause) {
    super('The file download failed.', { cause });
    this.name = 'DownloadError';
    this.code = 'download_failed';
  }
}

/** A write could not be queued, usually because the phone's storage is full. */
export class StorageError extends Error {
  constructor(cause) {
    super('The write to local storage failed.', { cause });
    this.name = 'StorageError';
    this.code = 'storage_failed';
  }
}

/** Whether `error` shows that its write was not applied. */
export function isRefusal(error) {
  return error instanceof StorageError || (error instanceof ApiError && error.status < 500);
}
