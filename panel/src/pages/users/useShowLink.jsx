import { signInLimits } from '@turna/common/limits';
import { Alert, App, Typography } from 'antd';

/** Shows a new activation link, which cannot be read again, and whether it was mailed. */
export function useShowLink() {
  const { modal } = App.useApp();
  return ({ displayName, recoveryEmail, mailLink, mailed, activationUrl }) =>
    modal.success({
      icon: null,
      title: `${displayName} için bağlantı hazır`,
      width: 480,
      content: (
        <div className="flex flex-col gap-3">
          {mailLink && !mailed && <Alert type="warning" showIcon title="E-posta gönderilemedi" />}
          <p>
            {mailed ? `${recoveryEmail} adresine gönderildi.` : 'Kopyalayıp kendisine iletin.'}{' '}
            Şifre belirlemek için {signInLimits.activationDays} gün içinde bir kez kullanılabilir.
          </p>
          <Typography.Text copyable className="!break-all rounded-[10px] bg-bg p-3 !text-[13px]">
            {activationUrl}
          </Typography.Text>
        </div>
      ),
    });
}
