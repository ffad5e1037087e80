import { App } from 'antd';

/** `confirm({ title, content, okText, danger, run, done })` asks first, then runs and says how it went. */
export function useConfirm() {
  const { message, modal } = App.useApp();
  return ({ run, done, danger, ...question }) =>
    modal.confirm({
      ...question,
      cancelText: 'Vazgeç',
      okButtonProps: { danger },
      async onOk() {
        try {
          await run();
          message.success(done);
        } catch (error) {
          message.error(error.message, 6);
        }
      },
    });
}
