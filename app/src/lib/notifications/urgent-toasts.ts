import { create } from 'zustand';

export interface UrgentToast {
  id: string;
  message: string;
  description: string;
  onPress: () => void;
}

const MOST_SHOWN = 3;

/** These stack above the ordinary toast, which each new one replaces. */
export const useUrgentToasts = create<UrgentToast[]>(() => []);

export function hideUrgentToast(id: string): void {
  useUrgentToasts.setState((shown) => shown.filter((toast) => toast.id !== id), true);
}

export function showUrgentToast(toast: UrgentToast, duration: number): void {
  useUrgentToasts.setState((shown) => [...shown, toast].slice(-MOST_SHOWN), true);
  setTimeout(() => hideUrgentToast(toast.id), duration);
}
