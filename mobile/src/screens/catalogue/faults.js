import { z } from 'zod';
import { describeError } from '../../api/describeError';
import { i18n } from '../../locales';

// The rules and the server word their refusals in English, and name a `reason` for the app to word.

export const describeRefusal = (error) =>
  error.reason
    ? i18n.t(`catalogue.faults.${error.reason}`, { count: error.count, names: error.names })
    : describeError(error);

/** `schema`, with its issues left for the form to word unless they have a reason of their own. */
export const inOwnWords = (schema) =>
  z.any().transform((values, context) => {
    const { data, error } = schema.safeParse(values, { reportInput: true });
    for (const { message, ...issue } of error?.issues ?? []) {
      const reason = issue.format === 'time' && issue.input ? 'time' : issue.params?.reason;
      if (reason) issue.message = i18n.t(`catalogue.faults.${reason}`);
      else if (issue.code === 'custom') issue.message = message;
      context.addIssue({ input: undefined, ...issue });
    }
    return data;
  });
