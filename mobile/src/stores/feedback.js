import { useEffect } from 'react';
import { create } from 'zustand';
import { describeError } from '../api/describeError';
import { onSessionChange } from './session';

const useFeedback = create(() => ({
  question: null,
  toast: null,
  contentBottom: 0,
  openSheets: 0,
  installRelease: null,
}));

export const useQuestion = () => useFeedback((feedback) => feedback.question);
export const useToast = () => useFeedback((feedback) => feedback.toast);
export const useInstallRelease = () => useFeedback((feedback) => feedback.installRelease);

/** How far down the window a toast may reach: 0 under a sheet, whose buttons it would hide. */
export const useToastFloor = () =>
  useFeedback(({ contentBottom, openSheets }) => (openSheets > 0 ? 0 : contentBottom));

export function useToastsClearOfSheet() {
  useEffect(() => {
    const count = (more) =>
      useFeedback.setState(({ openSheets }) => ({ openSheets: openSheets + more }));
    count(1);
    return () => count(-1);
  }, []);
}

export const offerRelease = (installRelease) => useFeedback.setState({ installRelease });

export function answerQuestion(answer) {
  useFeedback.getState().question?.resolve(answer);
  useFeedback.setState({ question: null });
}

export function confirm(question) {
  answerQuestion(false);
  return new Promise((resolve) => useFeedback.setState({ question: { ...question, resolve } }));
}

export const toast = (message, tone = 'success') =>
  useFeedback.setState({ toast: { message, tone } });
export const toastError = (error) => toast(describeError(error), 'danger');
export const showToastsAbove = (contentBottom) => useFeedback.setState({ contentBottom });
export const dismissToast = () => useFeedback.setState({ toast: null });

onSessionChange({
  close() {
    answerQuestion(false);
    dismissToast();
  },
});
