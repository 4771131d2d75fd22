import { create } from 'zustand';

type ToastTone = 'success' | 'error';

interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string, tone: ToastTone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
