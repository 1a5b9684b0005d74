import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  action?: ToastAction;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message at the foot of the screen, in place of any earlier one. */
export function showToast(message: string, action?: ToastAction): void {
  useToast.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
