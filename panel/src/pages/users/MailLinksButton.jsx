import { Button } from 'antd';
import { useMailLinks } from '../../api/users.js';
import { useConfirm } from '../../components/useConfirm.js';
import { standingOf } from './standing.jsx';

export function MailLinksButton({ users = [] }) {
  const mailLinks = useMailLinks();
  const confirm = useConfirm();
  const count = users.filter((user) => standingOf(user) === 'waiting').length;
  const ask = () =>
    confirm({
      title: `Bekleyen ${count} kişiye yeni şifre bağlantısı gönderilsin mi?`,
      content: 'Bağlantılar kurtarma adreslerine gider. Önceki bağlantıları geçersiz olur.',
      okText: 'Gönder',
      run: () => mailLinks.mutateAsync(),
      done: 'Bağlantılar gönderiliyor',
    });
  return count > 0 && <Button onClick={ask}>Bağlantı gönder</Button>;
}
