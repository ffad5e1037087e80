import { App } from 'antd';
import { statusIcons } from './icons.jsx';

export function useToast() {
  const { message } = App.useApp();
  return {
    show: (content) => message.success({ content, icon: statusIcons.successIcon }),
    showError: (error) =>
      message.error({ content: error.message, icon: statusIcons.errorIcon, duration: 6 }),
  };
}
