import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { refetch } from './queryClient';

const UPLOAD = { timeout: 120_000, headers: { 'Content-Type': 'multipart/form-data' } };

const uploadTo = (step) =>
  async function upload({ kind, file, columns, dates, answers = {}, accepted }) {
    const form = new FormData();
    if (columns) form.append('columns', columns.join(','));
    if (dates) form.append('dates', dates);
    if (accepted) form.append('accepted', accepted);
    for (const answer of ['yes', 'no']) {
      const ids = Object.keys(answers).filter((id) => answers[id] === answer);
      if (ids.length > 0) form.append(answer, ids.join(','));
    }
    form.append('file', file.part);
    return (await api.post(`/staff/imports/${kind}${step}`, form, UPLOAD)).data;
  };

export const usePreviewImport = () => useMutation({ mutationFn: uploadTo('/preview') });

export const useImport = () =>
  useMutation({ mutationFn: uploadTo(''), onSuccess: () => void refetch([]) });

// Reading a reply drops its byte-order mark, without which Excel garbles every script but Latin.
export const fetchTemplate = async (kind) =>
  (await api.get(`/staff/imports/${kind}/template`)).data.replace(/^\uFEFF?/, '\uFEFF');
