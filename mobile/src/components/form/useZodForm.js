import { faultOf } from '@concierge/rules/faults';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api/describeError';

const describeIssue = (issue) => describeError(faultOf(issue));

export const useZodForm = (schema, defaultValues, options) =>
  useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues, ...options });
