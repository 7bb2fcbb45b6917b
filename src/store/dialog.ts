import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useDialog = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

export function askToConfirm(question: Question): Promise<boolean> {
  useDialog.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean) {
      useDialog.setState({ question: null });
      resolve(confirmed);
    }
    useDialog.setState({ question: { ...question, answer } });
  });
}
