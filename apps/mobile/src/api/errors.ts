export interface FieldError {
  field: string;
  code: string;
  message: string;
}

interface ApiErrorFields {
  /** 0 when no response arrived. */
  status: number;
  code: string;
  message: string;
  fieldErrors?: FieldError[] | null;
}

/** Every failed call. `message` is technical; `getErrorMessage` gives the text for users. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: FieldError[];

  constructor({ status, code, message, fieldErrors }: ApiErrorFields) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors ?? [];
  }
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

const UNREACHABLE_STATUSES = [0, 502, 503, 504];

export function isServerUnreachable(error: unknown): boolean {
  return error instanceof ApiError && UNREACHABLE_STATUSES.includes(error.status);
}
