import { create } from 'zustand';
import { describeError } from '../api/describeError';
import { onSessionChange } from './session';

const useFeedback = create(() => ({
  question: null,
  toast: null,
  toastTop: 0,
  installRelease: null,
}));

export const useQuestion = () => useFeedback((feedback) => feedback.question);
export const useToast = () => useFeedback((feedback) => feedback.toast);
export const useToastTop = () => useFeedback((feedback) => feedback.toastTop);
export const useInstallRelease = () => useFeedback((feedback) => feedback.installRelease);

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
export const showToastsBelow = (toastTop) => useFeedback.setState({ toastTop });
export const dismissToast = () => useFeedback.setState({ toast: null });

onSessionChange({
  close() {
    answerQuestion(false);
    dismissToast();
  },
});
