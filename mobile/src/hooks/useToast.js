import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { messageOf } from '../api/ApiError';
import { toastShown } from '../store/toast';

export function useToast() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      show: (text, more) => dispatch(toastShown({ text, ...more })),
      showError: (error) => dispatch(toastShown({ tone: 'danger', text: messageOf(error) })),
    }),
    [dispatch],
  );
}
