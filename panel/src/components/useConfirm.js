import { App } from 'antd';
import { useToast } from '../useToast.js';

/** `confirm({ title, content, okText, danger, run, done })` asks first, then runs and says how it went. */
export function useConfirm() {
  const { modal } = App.useApp();
  const toast = useToast();
  return ({ run, done, danger, ...question }) =>
    modal.confirm({
      icon: null,
      ...question,
      cancelText: 'Vazgeç',
      okButtonProps: { danger },
      async onOk() {
        try {
          await run();
          toast.show(done);
        } catch (error) {
          toast.showError(error);
        }
      },
    });
}
