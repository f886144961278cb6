import { Toast } from '../../components';
import { useAppDispatch, useAppSelector, useFormatters } from '../../hooks';
import { toastDismissed } from '../../store/slices/toastSlice';

export function ToastHost() {
  const dispatch = useAppDispatch();
  const { formatError } = useFormatters();
  const { sequenceNumber, content } = useAppSelector((state) => state.toast);
  if (!content) return null;
  return (
    <Toast
      key={sequenceNumber}
      {...('error' in content ? { message: formatError(content.error), tone: 'error' } : content)}
      onDismiss={() => dispatch(toastDismissed())}
    />
  );
}
