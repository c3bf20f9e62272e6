import { useApplication } from './application-context';
import type { Toast } from './toast-store';

export function useToast(): (toast: Toast) => void {
  return useApplication().toasts.showToast;
}
