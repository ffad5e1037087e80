import { DEFAULT_TIME_ZONE } from '@turna/common/days';
import { formatTime } from '@turna/common/format';
import escape from 'escape-html';
import { DEMO_PASSWORD, demoPeople, featuredLogins } from '../demo/companies.js';

const STYLE = `
  * { box-sizing: border-box }
  html { color-scheme: dark; font: 15px/1.4 system-ui; color: #C8D8E8; background: #02080B }
  body { margin: 0 }
  main { max-width: 1040px; margin: auto; padding: 24px 16px; display: grid; gap: 0 24px; grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr)) }
  header { grid-column: 1 / -1 }
  h1, h2, b { color: #F8FAFC } h1 { margin: 0 } h2 { font-size: 17px; margin: 20px 0 8px }
  a, mark { color: #2AD3EE; background: none } small, label { color: #8EA0B6 }
  mark { font-size: 22px; font-weight: 700 } mark, code { user-select: all }
  article, form { display: grid; gap: 10px; padding: 14px; margin-bottom: 8px; border: 1px solid #243041; border-radius: 18px; background: #131A24 }
  p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
  input, select, textarea, button { width: 100%; padding: 10px; font: inherit; color: #F8FAFC; border: 1px solid #243041; border-radius: 10px; background: #02080B }
  button { font-weight: 600; color: #03141E; background: #17CBE8; cursor: pointer }
  iframe { width: 100%; height: 85vh; border: 0 }`;

const page = (body, head = '') =>
  `<!doctype html><html lang="tr"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
   <title>Geliştirici masası · Turna</title><link rel="icon" href="data:,">${head}<style>${STYLE}</style>${body}`;

export const deskPage = (publicUrl, result) =>
  page(`<main>
    <header><h1>Geliştirici masası</h1><a href="${publicUrl}/app/">Turna’yı aç</a> · <a href="${publicUrl}/panel/">Yönetim panelini aç</a></header>
    <section>
      <h2>Deneme hesapları</h2>
      <article>
        <p>Hepsinin şifresi: <b><code>${DEMO_PASSWORD}</code></b></p>
        ${featuredLogins.map(({ email, note }) => `<p><b><code>${email}</code></b><br><small>${note}</small></p>`).join('')}
      </article>
      <h2>Dışarıdan e-posta gönder</h2>
      <form method="post" action="/" enctype="multipart/form-data">
        ${result ? `<p role="status"><b>${escape(result)}</b></p>` : ''}
        <label>Kime <select name="to">${demoPeople.map(({ email }) => `<option>${email}</option>`).join('')}</select></label>
        <label>Kimden <input name="from" value="Selin Koç &lt;selin.koc@mavikil.example&gt;"></label>
        <label>Konu <input name="subject"></label>
        <label>Metin <textarea name="text" rows="4"></textarea></label>
        <label>Ya da bir .eml dosyası <input type="file" name="eml" accept=".eml"></label>
        <button>Gönder</button>
      </form>
    </section>
    <section><h2>Dışarıya giden e-postalar ve SMS’ler</h2><iframe title="Yakalananlar" src="/yakalananlar"></iframe></section>
  </main>`);

const caughtCard = ({ to, subject = 'SMS', text = '', caughtAt }) => `<article>
  <p><b>${escape(subject)}</b><br><small>${escape(to)} · ${formatTime(caughtAt, DEFAULT_TIME_ZONE)}</small></p>
  <p>${escape(text.trim()).replace(/\b\d{6}\b/, '<mark>$&</mark>')}</p></article>`;

export function caughtPage({ mail, sms }) {
  const mails = mail.mails.map((each) => ({
    ...each,
    subject: each.subject ?? '',
    to: each.envelope.recipients.join(', '),
  }));
  const newest = [...mails, ...sms.messages]
    .sort((left, right) => right.caughtAt - left.caughtAt)
    .slice(0, 30);
  const cards =
    newest.map(caughtCard).join('') ||
    '<article>Henüz bir şey yok. Giriş kodları burada görünür.</article>';
  return page(cards, '<meta http-equiv="refresh" content="4">');
}
