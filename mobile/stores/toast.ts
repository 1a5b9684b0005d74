import { create } from 'zustand';
import { useSession } from './session';

interface ToastAction {
  label: string;
  onPress: () => void;
  /** The only way back, as an Undo is: a later toast stands beside it, not in its place. */
  lasting?: boolean;
}

export interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

interface Toasts {
  toast: Toast | null;
  /** Lasting ones from before, oldest first. */
  earlier: Toast[];
}

const NONE: Toasts = { toast: null, earlier: [] };
let lastId = 0;

export const useToast = create(() => NONE);

/** Shows a short message in place of the last one. */
export function showToast(message: string, action?: ToastAction): void {
  useToast.setState(({ toast, earlier }) => ({
    toast: { id: ++lastId, message, action },
    earlier: toast?.action?.lasting ? [...earlier, toast] : earlier,
  }));
}

export function dismissToast(message: string): void {
  useToast.setState(({ toast, earlier }) => ({
    toast: toast?.message === message ? null : toast,
    earlier: earlier.filter((other) => other.message !== message),
  }));
}

/** Takes them all away. */
export function hideToast(): void {
  useToast.setState(NONE);
}

// What one account was told, or could undo, is not for the next.
useSession.subscribe((now, before) => {
  if (before.me && now.me?.id !== before.me.id) hideToast();
});
