import { create } from 'zustand';
import { errorMessage } from '../api/error-message';

interface Toast {
  message: string;
  isError?: boolean;
  undo?: () => unknown;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast) => useToast.setState({ toast });

export const hideToast = () => useToast.setState({ toast: null });

export function showError(error: unknown) {
  console.warn(error);
  showToast({ message: errorMessage(error), isError: true });
}
