import type * as z from 'zod';
import { AppError, type ErrorDescriptor, type ErrorParameters } from '../errors/app-error';
import type { ErrorCode } from '../errors/error-codes';

/** Options for `refine` and `addIssue` that pass an error code to `parseInput`. */
export function createIssueOptions(
  code: ErrorCode,
  parameters: ErrorParameters = {},
): { params: ErrorDescriptor } {
  return { params: { code, parameters } };
}

function describeIssue(issue: z.core.$ZodIssue): ErrorDescriptor {
  if (issue.code === 'custom' && issue.params) return issue.params as ErrorDescriptor;
  if (issue.code === 'too_big' && (issue.origin === 'string' || issue.origin === 'array')) {
    const code = issue.origin === 'string' ? 'text_too_long' : 'too_many_items';
    return { code, parameters: { max: Number(issue.maximum) } };
  }
  const isEmpty = issue.code === 'too_small' && issue.origin !== 'number' && issue.minimum === 1;
  const isMissing = isEmpty || issue.input === undefined || issue.input === null;
  return { code: isMissing ? 'value_required' : 'value_invalid', parameters: {} };
}

function createInputError(fields: Record<string, ErrorDescriptor>): AppError {
  const causes = Object.entries(fields).map(([path, { code, parameters }]) =>
    [`${path || 'input'}: ${code}`, ...Object.entries(parameters).map((pair) => pair.join('='))].join(' '),
  );
  return new AppError('invalid_input', `Invalid input (${causes.join('; ')})`, { fields });
}

/** An `invalid_input` error for a rule that needs stored data and therefore runs outside a schema. */
export function createFieldError(path: string, code: ErrorCode, parameters: ErrorParameters = {}): AppError {
  return createInputError({ [path]: { code, parameters } });
}

const MAX_ISSUES_PER_LIST = 50;

/** The path of the outermost list that contains the value with `issue`, or else the path of that value. */
function getListPath({ path }: z.core.$ZodIssue): string {
  const itemIndex = path.findIndex((key) => typeof key === 'number');
  return (itemIndex < 0 ? path : path.slice(0, itemIndex)).join('.');
}

/** A list with more than `MAX_ISSUES_PER_LIST` issues gets one error, so that the result's size is bounded. */
function describeIssues(issues: readonly z.core.$ZodIssue[]): Record<string, ErrorDescriptor> {
  const issueCountByListPath = new Map<string, number>();
  for (const path of issues.map(getListPath))
    issueCountByListPath.set(path, (issueCountByListPath.get(path) ?? 0) + 1);
  const fields: Record<string, ErrorDescriptor> = {};
  const listErrors: Record<string, ErrorDescriptor> = {};
  for (const issue of issues) {
    const [path, listPath] = [issue.path.join('.'), getListPath(issue)];
    if (path !== listPath && (issueCountByListPath.get(listPath) ?? 0) > MAX_ISSUES_PER_LIST)
      listErrors[listPath] ??= { code: 'value_invalid', parameters: {} };
    else fields[path] ??= describeIssue(issue);
  }
  return { ...listErrors, ...fields };
}

/** Returns the schema's output, or throws `invalid_input` with the first error of each field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw createInputError(describeIssues(result.error.issues));
}
